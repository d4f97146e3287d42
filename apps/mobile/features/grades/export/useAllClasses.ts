import type { Group } from '@textbook/contract';
import { buildTable, type GradeTable } from '@textbook/gradebook';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import {
  selectGradebookIsWhole,
  selectLocal,
  selectRecords,
  useAccountState,
  useRecords,
} from '@/data';
import { asStudent, nameOrders, selectListedMembers, type Selection } from '../useGradebook';

export interface ExportedClass {
  group: Group;
  /** Absent until this device holds its whole gradebook. */
  table?: GradeTable;
}

/** This group, and the others that its teacher has not archived, by name. */
export function useAllGroups(groupId: string): Group[] {
  const { language } = useTranslation().i18n;
  const all = useRecords('groups');
  return useMemo(
    () =>
      all
        .filter(({ id, teaches, archived }) => teaches && (!archived || id === groupId))
        .sort((a, b) => a.name.localeCompare(b.name, language, { numeric: true })),
    [all, groupId, language],
  );
}

/** The table of each group, as `useGradeTable` gives that of one. */
export function useClasses(
  groups: readonly Group[],
  { kind, from, to }: Selection,
): ExportedClass[] {
  const { t, i18n } = useTranslation('grades');
  const locale = i18n.language;
  const held = useAccountState(
    (state) =>
      groups.map((group) => {
        const assessments = selectRecords(state, 'assessments', group.id);
        return {
          group,
          isWhole: selectGradebookIsWhole(state, group.id),
          order: selectLocal(state, nameOrders)[group.id] ?? 'first',
          members: selectListedMembers(state, group.id),
          assessments,
          columns: assessments.map(({ id }) => selectRecords(state, 'grades', id)),
        };
      }),
    (before, now) =>
      before.length === now.length &&
      before.every((each, index) =>
        shallowEqual(Object.values(each).flat(), Object.values(now[index] ?? {}).flat()),
      ),
  );
  return useMemo(
    () =>
      held.map(({ group, isWhole, order, members, assessments, columns }) => {
        if (!isWhole) return { group };
        const students = members.map((member) => asStudent(member, t('formerStudent')));
        const gradebook = { group, students, assessments, grades: columns.flat() };
        return { group, table: buildTable(gradebook, { locale, order, kind, from, to }) };
      }),
    [held, t, locale, kind, from, to],
  );
}
