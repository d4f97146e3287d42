import type { Column, TermGrade, TermPart } from '@textbook/gradebook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Card, Text, useFormats } from '@/components/ui';
import { PercentRing } from '../figures/PercentRing';

interface Props {
  term: TermGrade;
  columns: Column[];
}

function PartTile({ part, columns }: { part: TermPart; columns: Column[] }): ReactNode {
  const { t } = useTranslation('term');
  const formats = useFormats();
  const { category, percent, share, earned, possible, dropped } = part;
  const name = category?.name ?? t('pupil.allWork');
  const points = { earned: formats.number(earned), possible: formats.number(possible) };
  return (
    <Box className="flex-row items-center gap-3 border-t border-hairline pt-3">
      <Box className="flex-1 gap-0.5">
        <Text weight="semibold">{name}</Text>
        {category && share !== null && (
          <Text variant="label" tone="accent">
            {t('pupil.share', { share: formats.percent(share) })}
          </Text>
        )}
        <Text variant="caption" tone="muted">
          {percent === null ? t('pupil.noMarks') : t('pupil.points', points)}
        </Text>
        {dropped !== undefined && (
          <Text variant="caption" tone="muted">
            {t('pupil.droppedTitle', { title: columns[dropped]?.heading })}
          </Text>
        )}
      </Box>
      <PercentRing percent={percent} label={name} size={60} />
    </Box>
  );
}

/** A student's term grade, and under it how it comes about. */
export function TermCard({ term, columns }: Props): ReactNode {
  const { t } = useTranslation('term');
  const formats = useFormats();
  const { percent, label, grade, overridden, parts } = term;
  const workedOut = percent === null ? undefined : label || formats.percent(percent);
  const note = workedOut
    ? overridden && t('pupil.overridden', { figure: workedOut })
    : t('pupil.nothingYet');
  return (
    <Card>
      <Box className="items-center gap-1 py-1">
        <PercentRing percent={percent} label={t('title')} size={132} />
        <Text variant="heading" className="pt-2 text-center">
          {grade ? `${t('title')}: ${grade}` : t('title')}
        </Text>
        {note ? (
          <Text variant="caption" tone="muted" className="text-center">
            {note}
          </Text>
        ) : null}
      </Box>
      {parts.some(({ counted }) => counted > 0) &&
        parts.map((part) => (
          <PartTile key={part.category?.id ?? ''} part={part} columns={columns} />
        ))}
    </Card>
  );
}
