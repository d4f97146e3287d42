import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '@/contexts/ThemeContext';
import { Box } from './primitives';
import { Text } from './Text';
import { tones, type Tone } from './tones';

interface Props {
  /** From 0 to 1. */
  value: number;
  /** What is measured, for screen readers. */
  label: string;
  size?: number;
  tone?: Tone;
  /** Shown in the middle. A string is sized to fit the ring. */
  children?: ReactNode;
}

const MIN_FONT_SIZE = 12;

export function ProgressRing({
  value,
  label,
  size = 60,
  tone = 'accent',
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const fraction = Math.min(1, Math.max(0, value));
  const strokeWidth = Math.max(3, size / 11);
  const radius = (size - strokeWidth) / 2;
  const length = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      aria-valuetext={typeof children === 'string' ? children : undefined}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View className="absolute inset-0" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.hairline} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={colors[tones[tone].fill]}
              strokeLinecap="round"
              strokeDasharray={[length * fraction, length]}
            />
          )}
        </Svg>
      </View>
      {typeof children === 'string' ? (
        <Text
          weight="semibold"
          tone={tone}
          allowFontScaling={false}
          style={{ fontSize: Math.max(size * 0.21, MIN_FONT_SIZE), lineHeight: size * 0.3 }}
        >
          {children}
        </Text>
      ) : (
        children
      )}
    </Box>
  );
}
