import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { clockOf, dayOf, toDate } from '@/locales/formats';
import type { DateTimeInputProps } from './DateTimeInput.types';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFormats } from './useFormats';

const modes = {
  date: { icon: 'calendar-outline', read: toDate, write: dayOf, format: 'date' },
  time: {
    icon: 'time-outline',
    // On a day with no change of clocks, so that every time exists.
    read: (clock: string) => toDate(`2024-01-01T${clock}`),
    write: clockOf,
    format: 'time',
  },
} as const;

/** The system's picker: a compact control on iOS, and a dialog on Android. */
export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { colors, scheme } = useTheme();
  const formats = useFormats();
  const { icon, read, write, format } = modes[mode];
  const date = value ? read(value) : new Date();
  const picker = {
    mode,
    value: date,
    onValueChange: (_: unknown, picked: Date) => onChange(write(picked)),
  };

  if (Platform.OS === 'ios' && value) {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        locale={i18n.language}
        themeVariant={scheme}
        accentColor={colors.accentInk}
      />
    );
  }
  const shown = value ? formats[format](date) : t('choose');
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={shown}
      className="min-h-11 flex-1 flex-row items-center gap-2 px-3"
      // The iOS control cannot be empty, so the first press gives it a value to start from.
      onPress={() =>
        Platform.OS === 'ios' ? onChange(write(date)) : DateTimePickerAndroid.open(picker)
      }
    >
      <Text tone={value ? 'default' : 'muted'} className="flex-1">
        {shown}
      </Text>
      <Icon name={icon} size={19} tone="muted" />
    </Touchable>
  );
}
