import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Dot } from './Badge';
import { classes } from './classes';
import { Icon, type IconName } from './Icon';
import { GUTTER } from './layout';
import { Box } from './primitives';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  color?: string;
  /** Given, the chip is a checkbox; left out, a button. */
  selected?: boolean;
  /** Wraps a long label instead of cutting it, where its end may be what tells two chips apart. */
  whole?: boolean;
}

export function Chip({
  label,
  icon,
  color,
  selected,
  whole,
  className,
  ...props
}: Props): ReactNode {
  const tone = selected ? 'onAccent' : 'default';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      className={classes(
        'min-h-11 min-w-11 justify-center rounded-xl',
        whole ? 'max-w-full py-1' : 'max-w-[280px]',
        className,
      )}
      {...props}
    >
      <Box
        className={classes(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-[10px] px-3',
          selected ? 'bg-accent' : 'bg-field',
          whole && 'py-1.5',
        )}
      >
        {color ? (
          <Dot color={color} size={10} />
        ) : (
          icon && <Icon name={icon} size={16} tone={tone} />
        )}
        <Text variant="label" tone={tone} numberOfLines={whole ? undefined : 1} className="shrink">
          {label}
        </Text>
      </Box>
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
