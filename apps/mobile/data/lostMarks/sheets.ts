import { markChange, mergeEdit, type Grade } from '@textbook/contract';
import { coalesce } from '../coalesce';
import { defineLocal, type LocalValues } from '../localValues';
import type { MarkContext, OutboxEntry } from '../outbox/entry';
import type { Outbox } from '../outbox/outbox';
import { selectAllRecords, selectRecord, selectRecords } from '../records/selectors';
import { selectGradebookIsWhole, selectOwnRecordsAreWhole } from '../records/wholeness';
import type { AccountState, AccountStore } from '../store';
import { contextOf } from './context';

export type LostMark = Grade & Pick<MarkContext, 'student'>;

/** The marks of one assessment that this device has and the server has not. */
export interface MarkSheet extends Omit<MarkContext, 'student'> {
  marks: LostMark[];
  /** Set until the marks have been compared with those of an epoch other than this one. */
  uncheckedSince?: string;
}

/** By assessment. A sheet goes when the server has all its marks, or the teacher discards it. */
export const lostMarks = defineLocal<MarkSheet>('lostMarks');

/** The fields of `mark` that `current` neither has nor has replaced with a later one. */
export function missingPart(
  mark: Grade,
  current: Grade | undefined,
): Partial<Pick<Grade, 'score' | 'status' | 'late' | 'comment'>> | undefined {
  const merged = current ? mergeEdit('grades', current, mark) : mark;
  const { comment } = merged;
  const part = {
    ...markChange(current, merged),
    ...(comment !== (current?.comment ?? '') && { comment }),
  };
  return Object.keys(part).length > 0 ? part : undefined;
}

/** Whether a record that the device lacks of this group is one that the server lacks. */
function isKnown(state: AccountState, groupId: string): boolean {
  if (!selectOwnRecordsAreWhole(state)) return false;
  return !selectRecord(state, 'groups', groupId) || selectGradebookIsWhole(state, groupId);
}

interface Options {
  store: AccountStore;
  local: LocalValues;
  outbox: Outbox;
  report(error: unknown): void;
}

/**
 * Keeps the marks that a restore has undone, and unsent ones whose assessment or student the server
 * no longer knows. Gives the function to call before a restored server's records replace those held.
 */
export function watchLostMarks({ store, local, outbox, report }: Options): () => Promise<void> {
  function add({ marks, ...details }: MarkSheet): Promise<void> {
    const { id } = details.assessment;
    const earlier = local.get(lostMarks, id);
    const byStudent = new Map(earlier?.marks.map((mark) => [mark.studentId, mark]));
    for (const mark of marks) {
      const held = byStudent.get(mark.studentId);
      byStudent.set(mark.studentId, held ? mergeEdit('grades', held, mark) : mark);
    }
    return local.set(lostMarks, id, { ...earlier, ...details, marks: [...byStudent.values()] });
  }

  /** A refused score waits in its row, for as long as it has one. */
  async function rescue({ id, refusal, preview, context }: OutboxEntry): Promise<void> {
    const state = store.getState();
    const [mark] = preview?.grades ?? [];
    if (!mark) return;
    const present = contextOf(state, mark);
    if (refusal !== 'notFound' && (present || !isKnown(state, mark.groupId))) return;
    const { student, ...sheet } = context ?? present ?? unnamed(mark);
    await add({ ...sheet, marks: [{ ...mark, student }] });
    await outbox.discard(id);
  }

  async function prune(id: string): Promise<void> {
    const state = store.getState();
    const held = local.get(lostMarks, id);
    if (!held) return;
    const { uncheckedSince, ...sheet } = held;
    if (uncheckedSince === state.sync.epoch || !isKnown(state, sheet.assessment.groupId)) return;
    // Without the outbox's previews: a mark is safe only once the server has it.
    const stored = state.records.grades[id] as Record<string, Grade> | undefined;
    const marks = sheet.marks.filter((mark) => missingPart(mark, stored?.[mark.studentId]));
    if (!uncheckedSince && marks.length === sheet.marks.length) return;
    await local.set(lostMarks, id, marks.length > 0 ? { ...sheet, marks } : undefined);
  }

  const refused = (): OutboxEntry[] =>
    store
      .getState()
      .outbox.filter(({ route, state }) => route === 'putGrade' && state === 'refused');

  const review = coalesce(async () => {
    for (const entry of refused()) if (refused().includes(entry)) await rescue(entry);
    for (const id of Object.keys(local.all(lostMarks))) await prune(id);
  });

  let seen = store.getState();
  store.subscribe(() => {
    const [before, now] = [seen, (seen = store.getState())];
    const parts = ['records', 'outbox', 'sync'] as const;
    if (parts.some((part) => now[part] !== before[part])) review().catch(report);
  });

  return async () => {
    const state = store.getState();
    const uncheckedSince = state.sync.epoch ?? undefined;
    for (const assessment of selectAllRecords(state, 'assessments')) {
      const marks = selectRecords(state, 'grades', assessment.id).map((mark) => ({
        ...mark,
        student: contextOf(state, mark)?.student ?? { displayName: '' },
      }));
      const groupName = selectRecord(state, 'groups', assessment.groupId)?.name ?? '';
      if (marks.length > 0) await add({ assessment, groupName, marks, uncheckedSince });
    }
  };
}

/** Version 0.1.0 queued a mark without its context. */
function unnamed({ assessmentId: id, groupId, score, updatedAt }: Grade): MarkContext {
  const date = updatedAt.slice(0, 10);
  const details = { kind: 'quiz', title: date, date, maxScore: score || 1 } as const;
  const assessment = { id, groupId, ...details, stamp: '', deleted: false };
  return { assessment, groupName: '', student: { displayName: '' } };
}
