import { likelyMatches, matchesByOrder } from '@textbook/gradebook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Notice } from '@/components/ui';
import type { Import } from './useImport';
import { useWording } from './wording';

/** More would push the sheet off the screen. The next shows when one is settled. */
const MAX_COLUMNS_ASKED = 2;

interface Props {
  state: Import;
  onOpen: (target: { column: number } | { row: number } | 'missing') => void;
}

/** What the sheet leaves in doubt, each with the way to settle it. */
export function Questions({ state, onOpen }: Props): ReactNode {
  const { t } = useTranslation('sheets');
  const wording = useWording();
  const { preview, layout, table, into } = state;
  const { columns, rows } = preview;
  const hasScores = columns.some(({ use }) => use.kind === 'scores');
  const missing = into ? [] : columns.filter(({ isMissing }) => isMissing);
  // Once the wanted assessment has its column, the other columns are not asked about.
  const doubted = columns
    .map((column, index) => ({ column, index }))
    .filter(({ column }) => column.doubt && !missing.includes(column))
    .filter(
      ({ column: { doubt } }) =>
        !hasScores || (!into && doubt !== 'unknownHeading' && doubt !== 'severalColumns'),
    );
  const unmatched = rows.filter(
    ({ doubt, cells }) =>
      doubt && cells.some((cell, at) => cell && columns[at]?.use.kind !== 'ignored'),
  );
  const isNameless =
    rows.some(({ doubt }) => doubt) && rows.every(({ label, student }) => !label && !student);
  const byOrder = isNameless ? matchesByOrder(layout, table) : undefined;
  const likely = likelyMatches(preview);
  const likelyCount = Object.keys(likely).length;
  const [first] = unmatched;

  return (
    <Box className="gap-2 pb-2">
      {missing.length > 0 && (
        <Notice
          message={t('ask.missing', { count: missing.length })}
          action={{
            label: t('ask.create', { count: missing.length }),
            onPress: () => onOpen('missing'),
          }}
        />
      )}
      {doubted.slice(0, MAX_COLUMNS_ASKED).map(({ column, index }) => (
        <Notice
          key={index}
          tone="caution"
          title={t('columnTitle', { column: wording.column(column, index) })}
          message={wording.doubt(column)}
          action={{ label: t('ask.choose'), onPress: () => onOpen({ column: index }) }}
        />
      ))}
      {isNameless && (
        <Notice
          tone="caution"
          message={t(byOrder ? 'ask.noNames' : 'ask.tooManyRows')}
          action={byOrder && { label: t('ask.byOrder'), onPress: () => state.setStudents(byOrder) }}
        />
      )}
      {!isNameless && first && (
        <Notice
          tone="caution"
          message={t('ask.unmatched', { count: unmatched.length })}
          action={
            likelyCount > 0
              ? {
                  label: t('ask.likely', { count: likelyCount }),
                  onPress: () => state.setStudents(likely),
                }
              : {
                  label: t('ask.match', { row: first.index + 1 }),
                  onPress: () => onOpen({ row: first.index }),
                }
          }
        />
      )}
    </Box>
  );
}
