import { createSelector } from '@reduxjs/toolkit';
import { assessmentDetails, type Assessment } from '@textbook/contract';
import type { Account } from '../account';
import { selectLocal } from '../localValues';
import { lostMarks, missingPart, type MarkSheet } from './sheets';
import { selectRecord, selectTable } from '../records/selectors';
import type { AccountState } from '../store';

/** The sheets that are known to be lost, less the marks that are on their way back. Oldest first. */
export const selectLostSheets = createSelector(
  [
    (state: AccountState) => selectLocal(state, lostMarks),
    (state: AccountState) => selectTable(state, 'grades'),
  ],
  (sheets, grades): MarkSheet[] =>
    Object.values(sheets)
      .filter(({ uncheckedSince }) => !uncheckedSince)
      .map((sheet) => ({
        ...sheet,
        marks: sheet.marks.filter((mark) =>
          missingPart(mark, grades[mark.assessmentId]?.[mark.studentId]),
        ),
      }))
      .filter(({ marks }) => marks.length > 0)
      .sort((a, b) => a.assessment.date.localeCompare(b.assessment.date)),
);

export const selectLostMarkCount = (state: AccountState): number =>
  selectLostSheets(state).reduce((count, { marks }) => count + marks.length, 0);

/** Why none of a sheet's marks can be put back now, if that is so. */
export function selectPutBackObstacle(
  state: AccountState,
  { assessment: { groupId }, marks }: MarkSheet,
): 'groupGone' | 'groupHandedOver' | 'groupArchived' | 'studentsGone' | undefined {
  const group = selectRecord(state, 'groups', groupId);
  if (!group) return 'groupGone';
  if (!group.teaches) return 'groupHandedOver';
  if (group.archived) return 'groupArchived';
  const someone = marks.some(({ studentId }) => selectRecord(state, 'members', studentId, groupId));
  return someone ? undefined : 'studentsGone';
}

/** Makes the server's assessment the one that the marks were given for. Safe to repeat. */
async function reinstate(account: Account, id: string, newId: () => string): Promise<Assessment> {
  const { local } = account;
  const sheet = local.get(lostMarks, id);
  if (!sheet) throw new Error('The marks are no longer kept');
  const { groupId, stamp } = sheet.assessment;
  const details = assessmentDetails.parse(sheet.assessment);
  const body = { ...details, id };
  const found = await account.call('createAssessment', { params: { id: groupId }, body });
  if (found.deleted) {
    // A deleted assessment keeps its id, so the sheet moves to another.
    const assessment = { ...sheet.assessment, id: newId() };
    const marks = sheet.marks.map((mark) => ({ ...mark, assessmentId: assessment.id }));
    await local.set(lostMarks, assessment.id, { ...sheet, assessment, marks });
    await local.set(lostMarks, id, undefined);
    return reinstate(account, assessment.id, newId);
  }
  // A restore may have taken back a change of its maximum too.
  if (found.stamp >= stamp) return found;
  return account.call('updateAssessment', { params: { id }, body: details });
}

/** Needs a connection. The marks of students whom the group no longer has stay on the sheet. */
export async function putMarksBack(
  account: Account,
  id: string,
  newId: () => string,
): Promise<void> {
  const { id: assessmentId, groupId } = await reinstate(account, id, newId);
  const state = account.store.getState();
  const edits = (account.local.get(lostMarks, assessmentId)?.marks ?? []).flatMap((mark) => {
    const { studentId } = mark;
    const part = missingPart(mark, selectRecord(state, 'grades', studentId, assessmentId));
    const isMember = selectRecord(state, 'members', studentId, groupId);
    return part && isMember ? { assessmentId, studentId, groupId, ...part } : [];
  });
  await account.saveGrades(...edits);
}
