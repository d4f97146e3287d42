import type { Group } from '@textbook/contract';
import { gradingOf, type GradeTable } from '@textbook/gradebook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, useFormats } from '@/components/ui';
import { selectRecords, useAccountState, useSync } from '@/data';
import { countUnsaved } from '../saving';
import type { AllClasses } from './useAllClasses';

interface Props {
  group: Group;
  table: GradeTable;
  /** Present if the file is to hold them all. */
  classes?: AllClasses;
}

const namesOf = (groups: Group[]): string => groups.map(({ name }) => name).join(', ');

/** Says where the file could differ from what the teacher expects. */
export function Caveats({ group, table, classes }: Props): ReactNode {
  const { t } = useTranslation('grades');
  const formats = useFormats();
  const { status, syncedAt } = useSync();
  const count = useAccountState((state) => {
    const assessments =
      classes?.groups.flatMap(({ id }) => selectRecords(state, 'assessments', id)) ??
      table.columns.map(({ assessment }) => assessment);
    return assessments.reduce((sum, assessment) => sum + countUnsaved(state, assessment), 0);
  });
  const isCached = status === 'offline' || status === 'unreachable';
  const unfetched = classes?.unfetched ?? [];
  const empty = classes?.findEmpty() ?? [];
  return (
    <>
      {isCached && syncedAt && (
        <Notice
          icon="time-outline"
          message={t('export.cached', { when: formats.dateTime(syncedAt) })}
        />
      )}
      {count > 0 && (
        <Notice tone="warning" title={t('unsaved', { count })} message={t('export.unsaved')} />
      )}
      {unfetched.length > 0 && (
        <Notice
          tone="warning"
          message={t('export.unfetchedClasses', { names: namesOf(unfetched) })}
        />
      )}
      {empty.length > 0 && <Notice message={t('export.emptyClasses', { names: namesOf(empty) })} />}
      {gradingOf(group) && !table.grading && table.columns.length > 0 && (
        <Notice message={t('export.noTermGrade')} />
      )}
    </>
  );
}
