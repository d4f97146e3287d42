import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, IconButton, Text } from '@/components/ui';
import type { ColumnWindow } from './columnWindow';

export function ColumnPager({ columns }: { columns: ColumnWindow }): ReactNode {
  const { t } = useTranslation('sheets');
  const { first, widths, total, turn } = columns;
  const last = first + widths.length;
  if (widths.length === total) return null;
  return (
    <Box className="flex-row items-center justify-between gap-3">
      <IconButton
        icon="chevron-back"
        repeats
        label={t('columns.earlier')}
        disabled={first === 0}
        onPress={() => turn(-1)}
      />
      <Text variant="label" tone="muted" aria-live="polite" className="shrink text-center">
        {t('columns.range', { count: widths.length, first: first + 1, last, total })}
      </Text>
      <IconButton
        icon="chevron-forward"
        repeats
        label={t('columns.later')}
        disabled={last === total}
        onPress={() => turn(1)}
      />
    </Box>
  );
}
