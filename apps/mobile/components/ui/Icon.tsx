import type { ReactNode } from 'react';
import { useTheme } from '@/contexts/ThemeContext';
import { classes } from './classes';
import { Glyph, type IconName } from './Glyph';
import { Box } from './primitives';
import { tones, type Tone } from './tones';

export type { IconName };

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration: screen readers skip it, so the control around it carries the label. */
export function Icon({
  name,
  size = 22,
  tone = 'default',
  color,
}: Props & { color?: string }): ReactNode {
  const { colors } = useTheme();
  return <Glyph name={name} size={size} color={color ?? colors[tones[tone].ink]} />;
}

/** An icon on a disc. The tones `onAccent` and `onDanger` give a solid disc, the others a tint. */
export function RoundIcon({ name, size = 36, tone = 'onAccent' }: Props): ReactNode {
  return (
    <Box
      className={classes('items-center justify-center rounded-full', tones[tone].wash)}
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={Math.round(size * 0.54)} tone={tone} />
    </Box>
  );
}
