import { useNavigation } from '@react-navigation/native';
import { gradingOf, missingFrom } from '@textbook/gradebook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Notice, useFormats } from '@/components/ui';
import { useAccountState, useSync } from '@/data';
import { countUnsaved } from '../saving';
import type { ExportedClass } from './useAllClasses';

/** Says where the file could differ from what the teacher expects. */
export function Caveats({ classes }: { classes: ExportedClass[] }): ReactNode {
  const { t } = useTranslation('grades');
  const formats = useFormats();
  const { status, syncedAt } = useSync();
  const { navigate } = useNavigation();
  const assessments = classes.flatMap(
    ({ group, table }) =>
      table?.columns.map(({ assessment }) => ({ ...assessment, groupId: group.id })) ?? [],
  );
  const counts = useAccountState(
    (state) => assessments.map((one) => countUnsaved(state, one)),
    shallowEqual,
  );
  const count = counts.reduce((sum, each) => sum + each, 0);
  const unsaved = assessments[counts.findIndex(Boolean)];
  const isCached = status === 'offline' || status === 'unreachable';
  const namesOf = (chosen: ExportedClass[]): string =>
    chosen.map(({ group }) => group.name).join(', ');
  const unfetched = classes.filter(({ table }) => !table);
  const empty = classes.filter(({ table }) => table && missingFrom(table));
  const lacksTermGrade = classes.some(
    ({ group, table }) => gradingOf(group) && table && !missingFrom(table) && !table.grading,
  );
  return (
    <>
      {isCached && syncedAt && (
        <Notice
          icon="time-outline"
          message={t('export.cached', { when: formats.dateTime(syncedAt) })}
        />
      )}
      {unsaved && (
        <Notice
          tone="warning"
          title={t('unsaved', { count })}
          message={t('export.unsaved')}
          action={{
            label: t('export.correct', { title: unsaved.title }),
            onPress: () =>
              navigate('Scores', { groupId: unsaved.groupId, assessmentId: unsaved.id }),
          }}
        />
      )}
      {unfetched.length > 0 && (
        <Notice
          tone="warning"
          message={t('export.unfetchedClasses', { names: namesOf(unfetched) })}
        />
      )}
      {empty.length > 0 && classes.length > 1 && (
        <Notice message={t('export.emptyClasses', { names: namesOf(empty) })} />
      )}
      {lacksTermGrade && <Notice message={t('export.noTermGrade')} />}
    </>
  );
}
