import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { Box } from './primitives';
import { Text } from './Text';
import { tones, type Tone } from './tones';

export function Spinner({ tone = 'accent' }: { tone?: Tone }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('loading')} color={colors[tones[tone].ink]} />;
}

/** Fills the place of content that is on its way. */
export function Loading({ label }: { label?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Box className="grow items-center justify-center gap-3 p-8">
      <Spinner />
      <Text tone="muted" className="text-center">
        {label ?? t('loading')}
      </Text>
    </Box>
  );
}
