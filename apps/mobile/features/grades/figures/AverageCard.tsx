import type { Percent } from '@textbook/gradebook';
import type { ReactNode } from 'react';
import { Box, Card, Text } from '@/components/ui';
import { PercentRing } from './PercentRing';

interface Props {
  title: string;
  percent: Percent;
  /** The first is set in the accent colour. */
  details: string[];
  ringSize?: number;
}

export function AverageCard({ title, percent, details, ringSize = 104 }: Props): ReactNode {
  return (
    <Card className="flex-row items-center">
      <PercentRing percent={percent} label={title} size={ringSize} />
      <Box className="flex-1 gap-0.5 pl-2">
        <Text variant="heading">{title}</Text>
        {details.map((detail, index) => (
          <Text
            key={detail}
            variant={index === 0 ? 'label' : 'caption'}
            tone={index === 0 ? 'accent' : 'muted'}
          >
            {detail}
          </Text>
        ))}
      </Box>
    </Card>
  );
}
