import type { ImportPreview } from '@textbook/gradebook';
import { defineLocal, selectRecord, selectRecords, type Account } from '@/data';
import { enterChanges, revertChanges, stillHolds, type Change } from '../changes';

interface LastImport {
  changes: Change[];
  createdIds: string[];
}

/** By group. In memory only, since it holds marks, which must not outlast a sign-out. */
export const lastImports = defineLocal<LastImport>('lastImports', { volatile: true });

export const changesIn = ({ placements }: ImportPreview): ImportPreview['placements'] =>
  placements.filter(({ effect }) => effect !== 'none');

/** Safe to repeat: the new assessments keep their ids, and no mark is queued until all exist. */
export async function runImport(
  account: Account,
  groupId: string,
  preview: ImportPreview,
): Promise<void> {
  for (const body of preview.created)
    await account.call('createAssessment', { params: { id: groupId }, body });
  const changes = changesIn(preview);
  await enterChanges(account, groupId, changes);
  await account.local.set(lastImports, groupId, {
    changes,
    createdIds: preview.created.map(({ id }) => id),
  });
}

/** Whether an assessment holds nothing but what the import put there. */
function isUntouched(account: Account, assessmentId: string, changes: Change[]): boolean {
  const held = changes.filter(
    (change) => change.assessment.id === assessmentId && stillHolds(account, change),
  );
  const imported = new Set(
    held.flatMap(({ studentId, after }) => Object.keys(after).map((field) => studentId + field)),
  );
  return selectRecords(account.store.getState(), 'grades', assessmentId).every((grade) =>
    (['score', 'status', 'late', 'comment'] as const).every(
      (field) => (!grade[field] && grade[field] !== 0) || imported.has(grade.studentId + field),
    ),
  );
}

/** Takes back the last import. Whatever was entered since stays, and so does its assessment. */
export async function undoImport(account: Account, groupId: string): Promise<void> {
  const { local, outbox, store } = account;
  const { changes = [], createdIds = [] } = local.get(lastImports, groupId) ?? {};
  const doomed = createdIds.filter(
    (id) =>
      selectRecord(store.getState(), 'assessments', id, groupId) &&
      isUntouched(account, id, changes),
  );
  await revertChanges(
    account,
    groupId,
    changes.filter(({ assessment }) => !doomed.includes(assessment.id)),
  );
  for (const id of doomed) {
    // Sent after the deletion, they would come back as marks that the server has lost.
    const unsent = store.getState().outbox.filter(({ lane }) => lane === id);
    await Promise.all(unsent.map((entry) => outbox.discard(entry.id)));
    await account.call('deleteAssessment', { params: { id } });
  }
  await local.set(lastImports, groupId, undefined);
}
