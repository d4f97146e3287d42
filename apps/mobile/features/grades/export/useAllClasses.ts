import type { Group } from '@textbook/contract';
import { buildTable, missingFrom, type GradeTable } from '@textbook/gradebook';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import {
  selectGradebookIsWhole,
  selectLocal,
  selectRecords,
  useAccount,
  useAccountState,
  useRecords,
} from '@/data';
import { asStudent, nameOrders, selectListedMembers, type Selection } from '../useGradebook';

export interface AllClasses {
  /** This group, and the others that its teacher has not archived, by name. */
  groups: Group[];
  /** Those that this device does not hold whole. A workbook without them would mislead. */
  unfetched: Group[];
  /** Those with no student or no chosen assessment, which get no sheets. */
  findEmpty: () => Group[];
  /** Builds the tables of the rest, as they are now. */
  tables: () => GradeTable[];
}

export function useAllClasses(groupId: string, selection: Selection): AllClasses {
  const { t, i18n } = useTranslation('grades');
  const { store } = useAccount();
  const all = useRecords('groups');
  const groups = useMemo(
    () =>
      all
        .filter(({ id, teaches, archived }) => teaches && (!archived || id === groupId))
        .sort((a, b) => a.name.localeCompare(b.name, i18n.language, { numeric: true })),
    [all, groupId, i18n.language],
  );

  function tableOf(group: Group, withMarks: boolean): GradeTable {
    const state = store.getState();
    const assessments = selectRecords(state, 'assessments', group.id);
    return buildTable(
      {
        group,
        students: selectListedMembers(state, group.id).map((member) =>
          asStudent(member, t('formerStudent')),
        ),
        assessments,
        grades: withMarks
          ? assessments.flatMap(({ id }) => selectRecords(state, 'grades', id))
          : [],
      },
      {
        ...selection,
        locale: i18n.language,
        order: selectLocal(state, nameOrders)[group.id] ?? 'first',
      },
    );
  }

  const unfetched = useAccountState(
    (state) => groups.filter(({ id }) => !selectGradebookIsWhole(state, id)),
    shallowEqual,
  );
  return {
    groups,
    unfetched,
    findEmpty: () => groups.filter((group) => !unfetched.includes(group) && missingFrom(tableOf(group, false))),
    tables: () =>
      groups.map((group) => tableOf(group, true)).filter((table) => !missingFrom(table)),
  };
}
