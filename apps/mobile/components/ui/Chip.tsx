import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Dot } from './Badge';
import { classes } from './classes';
import { Icon, type IconName } from './Icon';
import { GUTTER } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  color?: string;
  /** Given, the chip is a checkbox; left out, a button. */
  selected?: boolean;
}

export function Chip({ label, icon, color, selected, className, ...props }: Props): ReactNode {
  const tone = selected ? 'onAccent' : 'default';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      className={classes('min-h-11 min-w-11 max-w-[280px] justify-center rounded-xl', className)}
      {...props}
    >
      <View
        className={classes(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-[10px] px-3',
          selected ? 'bg-accent' : 'bg-field',
        )}
      >
        {color ? (
          <Dot color={color} size={10} />
        ) : (
          icon && <Icon name={icon} size={16} tone={tone} />
        )}
        <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the edges of the screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: GUTTER }}
    >
      {children}
    </ScrollView>
  );
}
