import { maxLength, minLength } from '@textbook/contract';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput } from 'react-native';
import { Box, Chip, SearchField, Text, useTextScale } from '@/components/ui';
import { readQuery } from './query';
import type { QueryInput } from './useQueryInput';

/** With less room than this beside it, the switch goes under the count. */
const STATUS_WIDTH = 110;

interface Props {
  label: string;
  input: QueryInput;
  /** What the search found, in a few words. */
  summary: string | undefined;
  /** A button beside the field. */
  beside?: ReactNode;
  autoFocus?: boolean;
  /** Given, the search key calls it and leaves the focus in the field. */
  onSubmit?: () => void;
  ref?: Ref<TextInput>;
}

/** The search field, with the count and the whole-word switch under it. */
export function QueryBox({ input, summary, beside, onSubmit, ...field }: Props): ReactNode {
  const { t } = useTranslation('reader');
  const textScale = useTextScale();
  const { kind } = readQuery(input.typed);
  const status = {
    empty: '',
    short: t('search.tooShort', { limit: minLength.search }),
    oneIdeograph: t('search.oneIdeograph'),
    long: t('search.tooLong', { limit: maxLength.search }),
    valid: summary,
  }[kind];

  return (
    <Box className="gap-1 pb-1">
      <Box className="flex-row items-center gap-2">
        <SearchField
          {...field}
          value={input.typed}
          onChange={input.setTyped}
          onSubmitEditing={onSubmit}
          blurOnSubmit={!onSubmit}
          selectTextOnFocus
          className="flex-1"
        />
        {beside}
      </Box>
      <Box className="flex-row flex-wrap items-center gap-x-2">
        <Text
          role="status"
          aria-live="polite"
          variant="label"
          tone={kind === 'long' ? 'danger' : 'muted'}
          className="flex-1"
          style={{ minWidth: STATUS_WIDTH * textScale }}
        >
          {status}
        </Text>
        <Chip
          role="switch"
          label={t('search.wholeWord')}
          selected={input.options.wholeWord}
          onPress={() => input.setWholeWord(!input.options.wholeWord)}
        />
      </Box>
    </Box>
  );
}
