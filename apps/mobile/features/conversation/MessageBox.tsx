import { countCharacters, fields, isBlank } from '@textbook/contract';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type TextInput } from 'react-native';
import { Box, IconButton, TextField, useFieldMessage } from '@/components/ui';
import { isSendKey } from '@/platform/sendKey';

/** On a phone this short, a taller box would push its last lines under the keyboard. */
const SHORT_WINDOW = { height: 750, rows: 4 };

interface Props {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  limit: number;
  /** Gets the trimmed text, which is never empty or too long. Clearing the box is the caller's. */
  onSend: (text: string) => void;
  ref?: Ref<TextInput>;
}

/** A growing text box with a Send button, for the footer of a screen. */
export function MessageBox({ onSend, ...field }: Props): ReactNode {
  const { t } = useTranslation('conversation');
  const { height } = useWindowDimensions();
  const text = field.value.trim();
  const excess = countCharacters(text) - field.limit;
  const issue = fields.optionalText(field.limit).safeParse(text).error?.issues[0];
  const problem = useFieldMessage(issue?.message);
  const ready = !isBlank(text) && !issue;

  return (
    <Box className="flex-row items-start gap-2">
      <TextField
        hideLabel
        rows={1}
        maxRows={height < SHORT_WINDOW.height ? SHORT_WINDOW.rows : undefined}
        placeholder={field.label}
        className="flex-1"
        error={excess > 0 ? t('tooLong', { count: excess }) : problem}
        onKeyPress={(event) => {
          if (!isSendKey(event)) return;
          event.preventDefault();
          if (ready) onSend(text);
        }}
        {...field}
      />
      <IconButton
        icon="arrow-up"
        label={t('send')}
        variant={ready ? 'primary' : 'secondary'}
        disabled={!ready}
        onPress={() => onSend(text)}
        className="mt-0.5"
      />
    </Box>
  );
}
