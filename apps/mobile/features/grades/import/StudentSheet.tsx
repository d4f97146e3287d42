import { fold, type RosterEntry } from '@textbook/gradebook';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/sheets';
import { Box, Button, Icon, Notice, Row, SearchField, Text } from '@/components/ui';
import type { Import } from './useImport';

/** The rest of a larger class is found by searching. */
const MAX_LISTED = 40;
const MAX_WITHOUT_SEARCH = 8;

interface Props {
  state: Import;
  index: number;
  onClose: () => void;
}

/** Asks whose row this is: those it resembles first, then those who have no row yet. */
export function StudentSheet({ state, index, onClose }: Props): ReactNode {
  const { t } = useTranslation('sheets');
  const [query, setQuery] = useState('');
  const { preview, table, layout } = state;
  const row = preview.rows.find((other) => other.index === index);
  if (!row) return null;

  const rowOf = new Map(preview.rows.map((other) => [other.student?.student.id, other.index]));
  const rank = (entry: RosterEntry): number => {
    if (entry === row.student || row.candidates.includes(entry)) return 0;
    return rowOf.has(entry.student.id) ? 2 : 1;
  };
  const found = table.rows
    .filter(({ name }) => fold(name).includes(fold(query.trim())))
    .sort((a, b) => rank(a) - rank(b));
  const isHeading = index === layout.headingRow;
  const choose = (studentId: string | null): void => {
    state.setStudents({ [index]: studentId });
    onClose();
  };

  return (
    <Sheet
      title={[t('row.number', { row: index + 1 }), row.label].filter(Boolean).join(' · ')}
      onClose={onClose}
    >
      <Notice tone="caution" message={row.doubt && t(`rowDoubt.${row.doubt}`)} />
      <Box className="flex-row flex-wrap gap-2">
        <Button
          compact
          variant="secondary"
          className="grow"
          label={t('row.leaveOut')}
          onPress={() => choose(null)}
        />
        {!row.student && (
          <Button
            compact
            variant="secondary"
            className="grow"
            label={t(isHeading ? 'row.notHeadings' : 'row.asHeadings')}
            onPress={() => {
              state.rearrange({ headingRow: isHeading ? -1 : index });
              onClose();
            }}
          />
        )}
      </Box>
      {table.rows.length > MAX_WITHOUT_SEARCH && (
        <SearchField label={t('row.search')} value={query} onChange={setQuery} />
      )}
      <Box>
        {found.slice(0, MAX_LISTED).map(({ student, name }) => {
          const taken = rowOf.get(student.id);
          return (
            <Row
              key={student.id}
              label={name}
              detail={
                taken === undefined || taken === index
                  ? undefined
                  : t('row.taken', { row: taken + 1 })
              }
              onPress={() => choose(student.id)}
            >
              <Icon
                name={taken === index ? 'radio-button-on' : 'radio-button-off'}
                tone={taken === index ? 'accent' : 'muted'}
              />
            </Row>
          );
        })}
      </Box>
      {found.length > MAX_LISTED && (
        <Text tone="muted">{t('row.more', { count: found.length - MAX_LISTED })}</Text>
      )}
    </Sheet>
  );
}
