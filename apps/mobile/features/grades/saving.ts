import { markChange, markOf, type Assessment, type Grade, type Mark } from '@textbook/contract';
import { parseMark, type MarkReading } from '@textbook/gradebook';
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

/** A mark being typed. */
interface Draft {
  studentId: string;
  text: string;
  /** The score that it started from, and the rest of that mark. */
  before: number | null;
  flagsBefore?: Omit<Mark, 'score'>;
  /** The last text that was acted on, and the mark that this left. */
  saved?: { text: string } & Mark;
}

/** By `gradeKey`. Stored, so that a text that is no score outlives its row and a restart. */
export const drafts = defineLocal<Draft>('scoreDrafts');

const markIn = (state: AccountState, assessmentId: string, studentId: string): Mark =>
  markOf(selectRecord(state, 'grades', studentId, assessmentId));

function startingFrom({ score, ...flags }: Mark): Pick<Draft, 'before' | 'flagsBefore'> {
  return { before: score, flagsBefore: flags };
}

/** The mark that a draft replaces: the one it started from, unless it was changed in another way. */
function replacedMark({ before, flagsBefore, saved }: Draft, stored: Mark): Mark {
  return saved && !markChange(saved, stored) ? { score: before, ...flagsBefore } : stored;
}

/**
 * What a draft would make of the stored mark. Late work stays late when it gets another score, since
 * it is often flagged first. An "L" alone flags the score that is there, and deleting it takes the
 * flag off.
 */
export function readDraft(draft: Draft, stored: Mark, maxScore: number): MarkReading {
  const reading = parseMark(draft.text, maxScore);
  if ('problem' in reading || reading.status) return reading;
  const { late, score, status } = markOf(replacedMark(draft, stored));
  if (reading.score === null)
    return reading.late && !late && !status ? { ...reading, score } : reading;
  return late && score !== reading.score ? { ...reading, late } : reading;
}

/** A draft lapses once its score is changed in another way, such as on another device. */
export function selectDraft(
  state: AccountState,
  assessmentId: string,
  studentId: string,
): Draft | undefined {
  const draft = selectLocal(state, drafts)[gradeKey(assessmentId, studentId)];
  if (!draft || draft.saved?.text !== draft.text) return draft;
  return markChange(draft.saved, markIn(state, assessmentId, studentId)) ? undefined : draft;
}

/** What the teacher entered in a write that the server refused. */
export const refusedEdit = (
  entry: OutboxEntry | undefined,
): Partial<Pick<Grade, keyof Mark | 'comment'>> | undefined =>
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
    ...startingFrom(markIn(state, assessmentId, studentId)),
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
  const stored = markIn(state, assessment.id, studentId);
  const before = replacedMark(draft, stored);
  const reading = readDraft(draft, stored, assessment.maxScore);
  const isScore = 'score' in reading;
  const mark = isScore ? reading : before;
  const change = markChange(stored, mark);
  if (saved?.text === text && !change) return isScore;

  const refused = refusedEdit(state.outbox.find(({ id }) => id === key));
  const edit = isScore && refused ? mark : change;
  const saving = edit && saveGrades(account, assessment, [{ studentId, ...edit }]);
  try {
    await Promise.all([
      saving,
      local.set(drafts, key, { ...draft, ...startingFrom(before), saved: { text, ...mark } }),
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

/** Saves a status or flag that was tapped. What was being typed is saved first, or else dropped. */
export async function tapMark(
  account: Account,
  assessment: Assessment,
  studentId: string,
  edit: Partial<Mark>,
): Promise<void> {
  await saveDraft(account, assessment, studentId);
  await Promise.all([
    saveGrades(account, assessment, [{ studentId, ...edit }]),
    account.local.set(drafts, gradeKey(assessment.id, studentId), undefined),
  ]);
}

export function hasUnsavedDraft(
  state: AccountState,
  { id, maxScore }: Pick<Assessment, 'id' | 'maxScore'>,
  studentId: string,
): boolean {
  const draft = selectDraft(state, id, studentId);
  return (
    !!draft && (draft.saved?.text !== draft.text || 'problem' in parseMark(draft.text, maxScore))
  );
}

/** How many of an assessment's scores were typed wrongly, cut short by a restart, or refused. */
export function countUnsaved(
  state: AccountState,
  { id, maxScore }: Pick<Assessment, 'id' | 'maxScore'>,
): number {
  const mistyped = Object.entries(selectLocal(state, drafts))
    .filter(
      ([key, { studentId }]) =>
        key === gradeKey(id, studentId) && hasUnsavedDraft(state, { id, maxScore }, studentId),
    )
    .map(([key]) => key);
  const refused = state.outbox.filter((entry) => entry.lane === id && entry.state === 'refused');
  return new Set([...mistyped, ...refused.map((entry) => entry.id)]).size;
}
