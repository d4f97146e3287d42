import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import { TextField, type TextFieldProps } from './TextField';

/** A search box whose label is also its placeholder. */
export function SearchField(props: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      hideLabel
      role="searchbox"
      icon="search"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('clearSearch')}
            onPress={() => props.onChange('')}
          />
        )
      }
      {...props}
    />
  );
}
