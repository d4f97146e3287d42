import { useIsFocused } from '@react-navigation/native';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { isInRegister, type Group, type Member } from '@textbook/contract';
import {
  buildTable,
  isActive,
  notationFor,
  rosterOf,
  type GradeTable,
  type NameOrder,
  type Notation,
  type RosterEntry,
  type Student,
  type TableOptions,
} from '@textbook/gradebook';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import {
  defineLocal,
  selectRecord,
  selectRecords,
  useAccountState,
  useLocal,
  useRecord,
  useRecords,
  type AccountState,
} from '@/data';
import { useLanguage } from '@/locales';

/** By group. */
export const nameOrders = defineLocal<NameOrder>('gradeNameOrder');

export const useNameOrder = (groupId: string): NameOrder =>
  useLocal(nameOrders, groupId) ?? 'first';

/** The group, if this user teaches it. */
export function useTaughtGroup(groupId: string): Group | undefined {
  const group = useRecord('groups', groupId);
  return group?.teaches ? group : undefined;
}

/** The other groups that this user teaches and can still change, by name. */
export function useOtherGroups(groupId: string): Group[] {
  return useRecords('groups')
    .filter(({ id, teaches, archived }) => teaches && !archived && id !== groupId)
    .sort((a, b) => a.name.localeCompare(b.name));
}

/** Shared, since each makes its own `Intl` formatters and every score row asks for one. */
const notationOf = weakMapMemoize(notationFor);

export const useNotation = (): Notation => notationOf(useLanguage());

/** Removed students too. A colleague counts as one if she was given marks, and else is left out. */
export const selectListedMembers = (state: AccountState, groupId: string): Member[] =>
  selectRecords(state, 'members', groupId).filter(
    ({ role, userId }) =>
      role !== 'teacher' ||
      selectRecords(state, 'assessments', groupId).some(({ id }) =>
        selectRecord(state, 'grades', userId, id),
      ),
  );

/** `formerName` stands for the name of one who deleted their account. */
export const asStudent = (member: Member, formerName: string): Student => ({
  ...member,
  status: isInRegister(member) ? 'active' : 'removed',
  id: member.userId,
  displayName: member.displayName || formerName,
});

function useStudents(groupId: string): Student[] {
  const { t } = useTranslation('grades');
  const listed = useAccountState((state) => selectListedMembers(state, groupId), shallowEqual);
  return useMemo(() => listed.map((member) => asStudent(member, t('formerStudent'))), [listed, t]);
}

export function useRoster(groupId: string, status: 'active' | 'removed' = 'active'): RosterEntry[] {
  const { language } = useTranslation().i18n;
  const students = useStudents(groupId);
  const order = useNameOrder(groupId);
  return useMemo(() => {
    const chosen = students.filter((student) => isActive(student) === (status === 'active'));
    return rosterOf(chosen, order, language);
  }, [students, status, order, language]);
}

export type Selection = Omit<TableOptions, 'locale' | 'order' | 'roster'>;

/** The group's table from the device's copy, queued scores included. */
export function useGradeTable(
  group: Group,
  { kind, from, to, studentId }: Selection = {},
): GradeTable {
  const { language: locale } = useTranslation().i18n;
  const students = useStudents(group.id);
  const assessments = useRecords('assessments', group.id);
  const order = useNameOrder(group.id);
  const roster = useRoster(group.id);
  const schoolName = useRecord('users', group.teacherId)?.schoolName;
  const focused = useIsFocused();
  const columns = useAccountState(
    (state) => assessments.map(({ id }) => selectRecords(state, 'grades', id)),
    // A screen beneath the score table is not rebuilt for every score.
    (before, now) => !focused || shallowEqual(before, now),
  );
  return useMemo(
    () =>
      buildTable(
        { group, schoolName, students, assessments, grades: columns.flat() },
        { locale, order, roster, kind, from, to, studentId },
      ),
    [
      group,
      schoolName,
      students,
      assessments,
      columns,
      locale,
      order,
      roster,
      kind,
      from,
      to,
      studentId,
    ],
  );
}
