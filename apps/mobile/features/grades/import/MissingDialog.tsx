import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/modals';
import { useNotation } from '../useGradebook';
import { assessmentFrom, NewAssessmentFields, typedFrom, type Typed } from './NewAssessmentFields';
import type { Import } from './useImport';

/** Adds the assessments that the sheet has and the gradebook lacks. A maximum is never guessed. */
export function MissingDialog({
  state,
  onClose,
}: {
  state: Import;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('sheets');
  const notation = useNotation();
  const [entries, setEntries] = useState(() =>
    state.preview.columns.flatMap(({ isMissing, proposal, inPercent }, column) =>
      isMissing ? [{ column, proposal, inPercent, typed: typedFrom(proposal, notation) }] : [],
    ),
  );
  const [wrong, setWrong] = useState<Record<number, keyof Typed>>({});
  const wanted = entries.filter(({ typed }) => typed.maxScore.trim() !== '');

  function create(): void {
    const made = (wanted.length > 0 ? wanted : entries).map((entry) => ({
      ...entry,
      result: assessmentFrom(entry.proposal, entry.typed),
    }));
    const faults = made.flatMap(({ column, result }) =>
      typeof result === 'string' ? [[column, result]] : [],
    );
    setWrong(Object.fromEntries(faults));
    if (faults.length > 0) return;
    for (const { column, result, inPercent } of made) {
      if (typeof result === 'string') continue;
      state.setColumn(
        column,
        { kind: 'scores', assessmentId: result.id, outOf: inPercent ? 100 : undefined },
        result,
      );
    }
    onClose();
  }

  return (
    <Dialog
      title={t('create.title')}
      message={t('create.message')}
      icon="add"
      action={{ label: t('create.action'), onPress: create }}
      onClose={onClose}
    >
      {entries.map((entry) => (
        <NewAssessmentFields
          key={entry.column}
          name={entry.proposal.title}
          value={entry.typed}
          wrong={wrong[entry.column]}
          onChange={(typed) =>
            setEntries(entries.map((other) => (other === entry ? { ...entry, typed } : other)))
          }
        />
      ))}
    </Dialog>
  );
}
