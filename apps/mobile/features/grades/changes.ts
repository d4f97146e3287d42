import { markOf } from '@textbook/contract';
import type { GradeFields } from '@textbook/gradebook';
import { gradeKey, selectRecord, type Account, type GradeEdit } from '@/data';
import { drafts } from './saving';

/** A change to one grade, with what it takes to undo it. */
export interface Change {
  studentId: string;
  assessment: { id: string };
  before: GradeFields;
  after: GradeFields;
}

const keyOf = ({ assessment, studentId }: Change): string => gradeKey(assessment.id, studentId);

/** Queues the changes all at once. A grade's score and comment travel as one write. */
export async function enterChanges(
  account: Account,
  groupId: string,
  changes: Change[],
): Promise<void> {
  const edits = new Map<string, GradeEdit>();
  for (const change of changes) {
    const { studentId, assessment, after } = change;
    const edit = { ...edits.get(keyOf(change)), ...after };
    edits.set(keyOf(change), { ...edit, groupId, studentId, assessmentId: assessment.id });
  }
  await account.saveGrades(...edits.values());
  // A mistyped score would otherwise go on covering the new one.
  const covered = changes
    .filter(({ after }) => 'score' in after)
    .map(keyOf)
    .filter((key) => account.local.get(drafts, key));
  await Promise.all(covered.map((key) => account.local.set(drafts, key, undefined)));
}

/** Whether the grade is still as the change left it. */
export function stillHolds(account: Account, { studentId, assessment, after }: Change): boolean {
  const grade = selectRecord(account.store.getState(), 'grades', studentId, assessment.id);
  const now: GradeFields = { ...markOf(grade), comment: grade?.comment ?? '' };
  return Object.entries(after).every(([field, value]) => now[field as keyof GradeFields] === value);
}

/** Puts back what was there. A mark that has been changed again since stays as it is. */
export function revertChanges(account: Account, groupId: string, changes: Change[]): Promise<void> {
  const state = account.store.getState();
  const reverted = changes
    .filter(
      (change) =>
        selectRecord(state, 'assessments', change.assessment.id, groupId) &&
        stillHolds(account, change),
    )
    .map((change) => ({ ...change, before: change.after, after: change.before }));
  return enterChanges(account, groupId, reverted);
}
