import { useState, type ReactNode } from 'react';
import { View, type TextStyle } from 'react-native';
import { Box, Card, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { fonts } from '@/contexts/tokens';

interface Props {
  title: string;
  hint: string;
  /** What the chart shows, for those who cannot see it. */
  description: string;
  height: number;
  children: (width: number, labelStyle: TextStyle) => ReactNode;
}

export function ChartCard({ title, hint, description, height, children }: Props): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  return (
    <Card>
      <Box>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      </Box>
      <View
        accessible
        role="img"
        aria-label={description}
        style={{ minHeight: height }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Box aria-hidden className="pointer-events-none">
          {width > 0 &&
            children(width, { color: colors.muted, fontFamily: fonts.sans, fontSize: 12 })}
        </Box>
      </View>
    </Card>
  );
}
