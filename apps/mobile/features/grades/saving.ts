import type { Assessment, Grade } from '@textbook/contract';
import { parseScore } from '@textbook/gradebook';
import {
  defineLocal,
  selectLocal,
  selectRecord,
  type Account,
  type AccountState,
  type OutboxEntry,
} from '@/data';

export type GradeEdit = Pick<Grade, 'studentId'> & Partial<Pick<Grade, 'score' | 'comment'>>;

/** A score being typed, and the one that it started from. */
interface Draft {
  text: string;
  before: number | null;
}

/** Kept outside the rows, which are recycled as the list scrolls. */
export const drafts = defineLocal<Draft>('scoreDrafts', { volatile: true });

/** Names a grade's draft, and its write in the outbox. */
export const gradeKey = (assessmentId: string, studentId: string): string =>
  `grade/${assessmentId}/${studentId}`;

const gradeOf = ({ store }: Account, assessmentId: string, studentId: string): Grade | undefined =>
  selectRecord(store.getState(), 'grades', studentId, assessmentId);

/** What the teacher entered in a write that the server refused. */
export const refusedEdit = (
  entry: OutboxEntry | undefined,
): Pick<Grade, 'score' | 'comment'> | undefined =>
  entry?.state === 'refused' ? entry.preview?.grades?.[0] : undefined;

function refusedIn({ store }: Account, key: string): ReturnType<typeof refusedEdit> {
  return refusedEdit(store.getState().outbox.find(({ id }) => id === key));
}

/** Queues the edits, which show at once. Resolves when they are safe on the device. */
export function saveGrades(
  account: Account,
  assessment: Assessment,
  edits: GradeEdit[],
): Promise<void> {
  const { id: assessmentId, groupId } = assessment;
  const writes = edits.map(({ studentId, ...change }) => {
    const id = gradeKey(assessmentId, studentId);
    const current = gradeOf(account, assessmentId, studentId);
    const { score, comment } = {
      score: null,
      comment: '',
      ...current,
      ...refusedIn(account, id),
      ...change,
    };
    const body = { score, comment, updatedAt: account.clock.editTime(current?.updatedAt) };
    return {
      id,
      kind: 'edit' as const,
      lane: assessmentId,
      route: 'putGrade' as const,
      params: { id: assessmentId, studentId },
      body,
      preview: {
        grades: [{ assessmentId, studentId, groupId, ...body, stamp: '', deleted: false }],
      },
    };
  });
  return account.outbox.add(...writes);
}

export function typeScore(
  account: Account,
  assessmentId: string,
  studentId: string,
  text: string,
): Promise<void> {
  const key = gradeKey(assessmentId, studentId);
  const { before } = account.local.get(drafts, key) ?? {
    before: gradeOf(account, assessmentId, studentId)?.score ?? null,
  };
  return account.local.set(drafts, key, { text, before });
}

/**
 * Saves what has been typed so far. Text that is no score brings back the earlier one, so that a
 * refused "25" does not leave its "2" behind. Resolves to whether the text was a score.
 */
export async function saveDraft(
  account: Account,
  assessment: Assessment,
  studentId: string,
): Promise<boolean> {
  const key = gradeKey(assessment.id, studentId);
  const draft = account.local.get(drafts, key);
  if (!draft) return false;
  const reading = parseScore(draft.text, assessment.maxScore);
  const isScore = 'score' in reading;
  const score = isScore ? reading.score : draft.before;
  const stored = gradeOf(account, assessment.id, studentId)?.score ?? null;
  if (score !== stored || (isScore && refusedIn(account, key))) {
    await saveGrades(account, assessment, [{ studentId, score }]);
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
  const saved = await saveDraft(account, assessment, studentId);
  if (saved && account.local.get(drafts, key) === draft)
    await account.local.set(drafts, key, undefined);
}

/** How many of an assessment's scores were typed wrongly, or refused by the server. */
export function countUnsaved(
  state: AccountState,
  { id, maxScore }: Pick<Assessment, 'id' | 'maxScore'>,
): number {
  const mistyped = Object.entries(selectLocal(state, drafts))
    .filter(
      ([key, { text }]) =>
        key.startsWith(gradeKey(id, '')) && 'problem' in parseScore(text, maxScore),
    )
    .map(([key]) => key);
  const refused = state.outbox.filter((entry) => entry.lane === id && entry.state === 'refused');
  return new Set([...mistyped, ...refused.map((entry) => entry.id)]).size;
}
