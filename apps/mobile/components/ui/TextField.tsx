import { countCharacters } from '@textbook/contract';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { fonts } from '@/contexts/tokens';
import { IconButton } from './Button';
import { Field, fieldBox, type FieldProps } from './Field';
import { GrowingBox } from './GrowingBox';
import { Icon, type IconName } from './Icon';
import { Input } from './Input';
import { Text } from './Text';
import { useFormats } from './useFormats';
import { MAX_TEXT_SCALE } from './useTextScale';

const LINE_HEIGHT = 22;
const PADDING = 11;
const MAX_ROWS = 8;

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText' | 'value'> {
  value: string;
  onChange: (text: string) => void;
  /** Shows a counter. Longer text is kept, for the form to refuse, and never cut. */
  limit?: number;
  /** Makes the field multiline: it starts this many rows tall and grows with its text. */
  rows?: number;
  /** Where it stops growing, and scrolls. */
  maxRows?: number;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  className,
  onChange,
  limit,
  rows,
  maxRows = MAX_ROWS,
  icon,
  trailing,
  secureTextEntry,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const counter = limit && counterFor(input.value, limit, rows);

  const boxStyle: TextInputProps['style'] = [
    {
      flex: 1,
      minWidth: 0,
      paddingHorizontal: 12,
      paddingVertical: PADDING,
      outlineWidth: 0,
    },
    { color: colors.ink, fontFamily: fonts.sans, fontSize: 16 },
    rows !== undefined && {
      lineHeight: LINE_HEIGHT,
      minHeight: heightOf(rows),
      maxHeight: heightOf(Math.max(rows, maxRows)),
      textAlignVertical: 'top',
    },
    style,
  ];
  const box = (
    <Input
      aria-label={label}
      aria-invalid={error !== undefined}
      multiline={rows !== undefined}
      secureTextEntry={secureTextEntry && !revealed}
      {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      keyboardAppearance={scheme}
      {...input}
      onChangeText={onChange}
      onFocus={(event) => {
        setFocused(true);
        input.onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        input.onBlur?.(event);
      }}
      style={boxStyle}
    />
  );

  return (
    <Field {...{ label, hideLabel, hint, error, className }} counter={counter}>
      <View className={fieldBox({ error, focused })}>
        {icon && (
          <View className="-mr-1 pl-3">
            <Icon name={icon} size={19} tone="muted" />
          </View>
        )}
        {rows === undefined ? (
          box
        ) : (
          <GrowingBox text={input.value || (input.placeholder ?? '')} style={boxStyle}>
            {box}
          </GrowingBox>
        )}
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

const heightOf = (rows: number): number => rows * LINE_HEIGHT + 2 * PADDING;

/** A text area always counts. A single line stays quiet until the limit is near. */
function counterFor(text: string, limit: number, rows = 1): ReactNode {
  const count = countCharacters(text);
  return rows > 1 || count >= limit * 0.8 ? <Counter count={count} limit={limit} /> : null;
}

function Counter({ count, limit }: { count: number; limit: number }): ReactNode {
  const formats = useFormats();
  return (
    <Text variant="caption" tone={count > limit ? 'danger' : 'muted'}>
      {`${formats.number(count)} / ${formats.number(limit)}`}
    </Text>
  );
}
