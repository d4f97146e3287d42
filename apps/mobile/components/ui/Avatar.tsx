import type { ReactNode } from 'react';
import { classes } from './classes';
import { Box } from './primitives';
import { Text } from './Text';
import { tones } from './tones';

const TINTS = ['accent', 'success', 'caution', 'warning', 'danger'] as const;

/** A person's initials, on a tint that is always the same for that name. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  const [first = '', ...rest] = name
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter);
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  const tone = TINTS[sum % TINTS.length] ?? 'accent';
  return (
    <Box
      aria-hidden
      className={classes('items-center justify-center rounded-full', tones[tone].wash)}
      style={{ width: size, height: size }}
    >
      <Text
        weight="semibold"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {`${first}${rest.at(-1) ?? ''}`.toUpperCase()}
      </Text>
    </Box>
  );
}
