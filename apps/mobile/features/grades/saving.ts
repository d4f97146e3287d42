import type { Assessment, Grade } from '@textbook/contract';
import { parseScore } from '@textbook/gradebook';
import {
  defineLocal,
  gradeKey,
  selectLocal,
  selectRecord,
  type Account,
  type AccountState,
  type GradeEdit,
  type OutboxEntry,
} from '@/data';

/** A score being typed. */
interface Draft {
  studentId: string;
  text: string;
  /** The score that it started from. */
  before: number | null;
  /** The last text that was acted on, and the score that this left. */
  saved?: { text: string; score: number | null };
}

/** By `gradeKey`. Stored, so that a text that is no score outlives its row and a restart. */
export const drafts = defineLocal<Draft>('scoreDrafts');

const scoreIn = (state: AccountState, assessmentId: string, studentId: string): number | null =>
  selectRecord(state, 'grades', studentId, assessmentId)?.score ?? null;

/** A draft lapses once its score is changed in another way, such as on another device. */
export function selectDraft(
  state: AccountState,
  assessmentId: string,
  studentId: string,
): Draft | undefined {
  const draft = selectLocal(state, drafts)[gradeKey(assessmentId, studentId)];
  if (!draft || draft.saved?.text !== draft.text) return draft;
  return draft.saved.score === scoreIn(state, assessmentId, studentId) ? draft : undefined;
}

/** What the teacher entered in a write that the server refused. */
export const refusedEdit = (
  entry: OutboxEntry | undefined,
): Partial<Pick<Grade, 'score' | 'comment'>> | undefined =>
  entry?.state === 'refused' ? (entry.body as Partial<Grade>) : undefined;

/** Queues the edits, which show at once. Resolves when they are safe on the device. */
export function saveGrades(
  account: Account,
  { id: assessmentId, groupId }: Assessment,
  edits: Omit<GradeEdit, 'assessmentId' | 'groupId'>[],
): Promise<void> {
  return account.saveGrades(...edits.map((edit) => ({ ...edit, assessmentId, groupId })));
}

export function typeScore(
  account: Account,
  assessmentId: string,
  studentId: string,
  text: string,
): Promise<void> {
  const state = account.store.getState();
  const draft = selectDraft(state, assessmentId, studentId) ?? {
    studentId,
    before: scoreIn(state, assessmentId, studentId),
  };
  return account.local.set(drafts, gradeKey(assessmentId, studentId), { ...draft, text });
}

/**
 * Saves what has been typed so far. Text that is no score takes back what this draft saved, so that a
 * refused "25" does not leave its "2" behind. Resolves to whether the draft has served its purpose.
 */
export async function saveDraft(
  account: Account,
  assessment: Assessment,
  studentId: string,
): Promise<boolean> {
  const { local, store } = account;
  const state = store.getState();
  const key = gradeKey(assessment.id, studentId);
  const draft = selectDraft(state, assessment.id, studentId);
  if (!draft) return true;
  const { text, saved } = draft;
  const stored = scoreIn(state, assessment.id, studentId);
  const before = saved?.score === stored ? draft.before : stored;
  const reading = parseScore(text, assessment.maxScore);
  const isScore = 'score' in reading;
  const score = isScore ? reading.score : before;
  if (saved?.text === text && score === stored) return isScore;

  const refused = refusedEdit(state.outbox.find(({ id }) => id === key));
  const changes = score !== stored || (isScore && refused);
  const saving = changes && saveGrades(account, assessment, [{ studentId, score }]);
  try {
    await Promise.all([
      saving,
      local.set(drafts, key, { ...draft, before, saved: { text, score } }),
    ]);
  } catch (error) {
    await local.set(drafts, key, { ...(local.get(drafts, key) ?? draft), saved });
    throw error;
  }
  return isScore;
}

/** Saves the draft and lets it go. One that could not be saved stays, with its error. */
export async function finishDraft(
  account: Account,
  assessment: Assessment,
  studentId: string,
): Promise<void> {
  const key = gradeKey(assessment.id, studentId);
  const draft = account.local.get(drafts, key);
  if (!draft) return;
  const done = await saveDraft(account, assessment, studentId);
  if (done && account.local.get(drafts, key)?.text === draft.text) {
    await account.local.set(drafts, key, undefined);
  }
}

/** How many of an assessment's scores were typed wrongly, cut short by a restart, or refused. */
export function countUnsaved(
  state: AccountState,
  { id, maxScore }: Pick<Assessment, 'id' | 'maxScore'>,
): number {
  const mistyped = Object.entries(selectLocal(state, drafts))
    .filter(
      ([key, { studentId }]) =>
        key === gradeKey(id, studentId) && selectDraft(state, id, studentId),
    )
    .filter(
      ([, { text, saved }]) => saved?.text !== text || 'problem' in parseScore(text, maxScore),
    )
    .map(([key]) => key);
  const refused = state.outbox.filter((entry) => entry.lane === id && entry.state === 'refused');
  return new Set([...mistyped, ...refused.map((entry) => entry.id)]).size;
}
