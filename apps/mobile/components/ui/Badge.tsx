import type { ReactNode } from 'react';
import { useTheme } from '@/contexts/ThemeContext';
import { classes } from './classes';
import { Icon, type IconName } from './Icon';
import { Box } from './primitives';
import { Text } from './Text';
import { tones, type Tone } from './tones';

interface BadgeProps {
  count: number;
  tone?: Tone;
  /** For the corner of an icon. */
  small?: boolean;
}

/** A count of things that wait. Zero shows nothing. */
export function Badge({ count, tone = 'onAccent', small }: BadgeProps): ReactNode {
  if (count === 0) return null;
  return (
    <Box
      className={classes(
        'items-center rounded-full',
        small ? 'min-w-4 px-1' : 'min-w-[22px] px-1.5 py-0.5',
        tones[tone].wash,
      )}
    >
      <Text
        variant="caption"
        weight="semibold"
        tone={tone}
        maxFontSizeMultiplier={small ? 1.1 : 1.4}
        style={small ? { fontSize: 11, lineHeight: 16 } : undefined}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </Box>
  );
}

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** A word that marks something, such as "Teacher" or "Answered". */
export function Tag({ label, icon, tone = 'accent' }: TagProps): ReactNode {
  return (
    <Box
      className={classes(
        'shrink flex-row items-center gap-1 rounded-md px-1.5 py-0.5',
        tones[tone].wash,
      )}
    >
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="caption" weight="medium" tone={tone} className="shrink">
        {label}
      </Text>
    </Box>
  );
}

interface DotProps {
  tone?: Tone;
  /** A colour that the user chose, in place of a tone. */
  color?: string;
  size?: number;
  /** Give one when the dot alone carries a meaning, such as "Unread". */
  label?: string;
}

export function Dot({ tone = 'accent', color, size = 8, label }: DotProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Box
      accessible={label !== undefined}
      role={label ? 'img' : undefined}
      aria-label={label}
      className="rounded-full"
      style={{ width: size, height: size, backgroundColor: color ?? colors[tones[tone].fill] }}
    />
  );
}
