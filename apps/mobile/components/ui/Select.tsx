import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useId, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StatusBar, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useTheme } from '@/contexts/ThemeContext';
import { Dot } from './Badge';
import { ChoiceRow } from './CheckList';
import { classes } from './classes';
import { claimTap } from './doubleTap';
import { Field, fieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { GUTTER } from './layout';
import { nameModal } from './nameModal';
import type { Option } from './options';
import { Box } from './primitives';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTextScale } from './useTextScale';

/** The library adds this to where its anchor is, which in an edge-to-edge window already counts it. */
const ANDROID_STATUS_BAR = StatusBar.currentHeight ?? 0;

/** At the usual text size, room for a long word between an option's colour and its mark. */
const MIN_LIST_WIDTH = 260;

interface Props<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

/** A choice of one option from a list that drops down. `null` can be an option, for "None". */
export function Select<Value extends string | number | null>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dropdown = useRef<IDropdownRef>(null);
  const anchor = useRef<View>(null);
  const windowWidth = useWindowDimensions().width;
  const minWidth = Math.min(MIN_LIST_WIDTH * useTextScale(), windowWidth - 2 * GUTTER);
  const [listSize, setListSize] = useState<ViewStyle>();
  const listId = useId();
  const [open, setOpen] = useState(false);
  // Copies, because the library writes to the objects it is given.
  const data = useMemo(() => options.map((option) => ({ ...option })), [options]);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('choose');

  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => dropdown.current?.close()), [navigation]);

  /** The list of a narrow field is wider than the field, and stays inside the window. */
  function openList(): void {
    Keyboard.dismiss();
    anchor.current?.measureInWindow((x, _y, fieldWidth) => {
      const width = Math.max(fieldWidth, minWidth);
      setListSize({ width, marginLeft: Math.min(0, windowWidth - GUTTER - x - width) });
      dropdown.current?.open();
    });
  }

  const choose = (option: Option<Value>): void => {
    dropdown.current?.close();
    onChange(option.value);
  };

  return (
    <Field {...field}>
      <View ref={anchor} collapsable={false}>
        {/* The library's own trigger has no role or state, so it only anchors the list. */}
        <Box
          aria-hidden
          className="pointer-events-none absolute size-full opacity-0 web:invisible"
          style={{ top: -ANDROID_STATUS_BAR }}
        >
          <Dropdown
            ref={dropdown}
            mode="auto"
            data={data}
            labelField="label"
            valueField="value"
            onChange={choose}
            onFocus={() => setOpen(true)}
            onBlur={() => {
              claimTap();
              setOpen(false);
            }}
            autoScroll={false}
            inverted={false}
            activeColor={colors.card}
            style={{ flex: 1 }}
            containerStyle={{
              backgroundColor: colors.card,
              borderColor: colors.hairline,
              borderRadius: 12,
              borderWidth: 1,
              overflow: 'hidden',
              ...listSize,
            }}
            flatListProps={{ id: listId, role: 'radiogroup', accessibilityLabel: field.label }}
            renderItem={(option: Option<Value>) => (
              <View ref={(row) => nameModal(row, field.label)} className="px-3.5">
                <ChoiceRow
                  role="radio"
                  option={option}
                  checked={option.value === value}
                  onPress={() => choose(option)}
                />
              </View>
            )}
          />
        </Box>
        <Touchable
          role="combobox"
          aria-label={field.label}
          aria-expanded={open}
          aria-controls={listId}
          accessibilityHint={shown}
          className={classes(fieldBox({ error: field.error, focused: open }), 'gap-2 px-3')}
          onPress={openList}
        >
          {chosen?.color ? <Dot color={chosen.color} size={12} /> : null}
          <Text tone={chosen ? 'default' : 'muted'} numberOfLines={1} className="flex-1">
            {shown}
          </Text>
          <Icon name="chevron-down" size={18} tone="muted" />
        </Touchable>
      </View>
    </Field>
  );
}
