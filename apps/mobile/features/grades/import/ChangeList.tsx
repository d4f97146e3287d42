import type { ImportPreview } from '@textbook/gradebook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, EmptyState, List, Row, SectionTitle } from '@/components/ui';
import { useWording } from './wording';

const SECTIONS = ['replaces', 'refused', 'adds'] as const;

type Item = { section: (typeof SECTIONS)[number] } & (
  { count: number } | { label: string; detail: string }
);

/** What the import would overwrite, leave out and add, whichever columns are in view. */
export function ChangeList({ preview: { rows, columns } }: { preview: ImportPreview }): ReactNode {
  const { t } = useTranslation('sheets');
  const wording = useWording();
  const lines = rows.flatMap(({ student, outcomes, cells, doubt, label, index }): Item[] => {
    if (doubt) {
      const name = [t('row.number', { row: index + 1 }), label].filter(Boolean).join(' · ');
      return [{ section: 'refused', label: name, detail: t(`rowDoubt.${doubt}`) }];
    }
    return outcomes.flatMap((outcome, column): Item | [] => {
      if (!outcome) return [];
      const label = `${student?.name} · ${columns[column]?.assessment?.title}`;
      if ('problem' in outcome) {
        return {
          section: 'refused',
          label,
          detail: `${cells[column]?.slice(0, 40)}: ${wording.problem(outcome)}`,
        };
      }
      const { effect, before, after } = outcome;
      const was = effect === 'replaces' ? `${wording.fields(before)} → ` : '';
      return effect === 'none'
        ? []
        : { section: effect, label, detail: was + wording.fields(after) };
    });
  });
  const items = SECTIONS.flatMap((section) => {
    const own = lines.filter((line) => line.section === section);
    return own.length > 0 ? [{ section, count: own.length }, ...own] : [];
  });

  return (
    <List
      data={items}
      gap={4}
      tabIndex={0}
      getItemType={(item) => String('count' in item)}
      renderItem={({ item }) =>
        'count' in item ? (
          <SectionTitle title={t(`changes.${item.section}`, { count: item.count })} />
        ) : (
          <Box className="rounded-xl bg-card px-4">
            <Row label={item.label} detail={item.detail} />
          </Box>
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon="checkmark-done-outline"
          title={t('changes.none')}
          message={t('changes.noneMessage')}
        />
      }
    />
  );
}
