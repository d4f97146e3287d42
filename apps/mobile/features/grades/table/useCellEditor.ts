import { markChange, markOf, type Assessment } from '@textbook/contract';
import type { ScoreProblem } from '@textbook/gradebook';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { gradeKey, selectRecord, useAccount, useAccountState, useRecord } from '@/data';
import { toastError } from '@/features/errors';
import type { Change } from '../changes';
import { drafts, finishDraft, readDraft, selectDraft, typeScore } from '../saving';
import { useNotation } from '../useGradebook';

export interface CellEditor {
  /** `typing` replaces the mark, and any arrow ends it. In `editing` the arrows move the caret. */
  mode: 'ready' | 'typing' | 'editing';
  text: string;
  problem: ScoreProblem | undefined;
  type(text: string): void;
  edit(): void;
  /** Saves what was typed. Text that is no mark stays in its cell, with its warning. */
  commit(): void;
  cancel(): void;
  clear(): void;
}

/** Edits the cell under the cursor. Typed text is a draft of that cell, so it can reach no other. */
export function useCellEditor(
  assessment: Assessment,
  studentId: string,
  onSaved: (change: Change) => void,
): CellEditor {
  const account = useAccount();
  const notation = useNotation();
  const key = gradeKey(assessment.id, studentId);
  const draft = useAccountState((state) => selectDraft(state, assessment.id, studentId));
  const stored = useRecord('grades', studentId, assessment.id);
  const [entry, setEntry] = useState<{ key: string; mode: CellEditor['mode'] }>();
  const mode = entry?.key === key ? entry.mode : 'ready';
  /** The cell that has been typed in since the last save. */
  const typedIn = useRef<{ assessment: Assessment; studentId: string }>(undefined);

  async function save(): Promise<void> {
    const cell = typedIn.current;
    typedIn.current = undefined;
    if (!cell || account.signal.aborted) return;
    const markNow = (): Change['after'] =>
      markOf(selectRecord(account.store.getState(), 'grades', cell.studentId, cell.assessment.id));
    const before = markNow();
    await finishDraft(account, cell.assessment, cell.studentId);
    const after = markNow();
    if (markChange(before, markOf(after))) onSaved({ ...cell, before, after });
  }

  function commit(): void {
    setEntry(undefined);
    save().catch(toastError);
  }

  function type(text: string): void {
    typedIn.current = { assessment, studentId };
    if (mode === 'ready') setEntry({ key, mode: 'typing' });
    typeScore(account, assessment.id, studentId, text).catch(toastError);
  }

  const onLeave = useEffectEvent(commit);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => onLeave());
    return () => {
      subscription.remove();
      onLeave();
    };
  }, [key]);

  const reading = draft && readDraft(draft, markOf(stored), assessment.maxScore);
  return {
    mode,
    text: mode === 'ready' ? '' : (draft?.text ?? notation.mark(stored)),
    problem: reading && 'problem' in reading ? reading.problem : undefined,
    type,
    edit: () => setEntry({ key, mode: 'editing' }),
    commit,
    cancel() {
      typedIn.current = undefined;
      setEntry(undefined);
      if (draft) account.local.set(drafts, key, undefined).catch(toastError);
    },
    clear() {
      type('');
      commit();
    },
  };
}
