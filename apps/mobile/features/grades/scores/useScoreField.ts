import { markChange, markOf, type Assessment, type Mark } from '@textbook/contract';
import { percentOf, type Percent, type ScoreProblem } from '@textbook/gradebook';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import {
  gradeKey,
  useAccount,
  useAccountState,
  useDelivery,
  useIsLive,
  useRecord,
  type OutboxEntry,
} from '@/data';
import { toastError } from '@/features/errors';
import { finishDraft, readDraft, refusedEdit, saveDraft, selectDraft, typeScore } from '../saving';
import { useNotation } from '../useGradebook';

const PAUSE = 700;

export interface ScoreField {
  text: string;
  mark: Mark;
  percent: Percent;
  comment: string;
  problem: ScoreProblem | undefined;
  /** Absent while there is nothing to save. */
  status: 'saved' | 'saving' | 'queued' | undefined;
  refused: OutboxEntry | undefined;
  type: (text: string) => void;
  finish: () => void;
}

/** One student's score. It saves after a pause, and when its field, row or the app is left. */
export function useScoreField(assessment: Assessment, studentId: string): ScoreField {
  const account = useAccount();
  const notation = useNotation();
  const key = gradeKey(assessment.id, studentId);
  const draft = useAccountState((state) => selectDraft(state, assessment.id, studentId));
  const delivery = useDelivery(key);
  const stored = useRecord('grades', studentId, assessment.id);
  const isLive = useIsLive();
  const finish = (): void => {
    if (!account.signal.aborted) finishDraft(account, assessment, studentId).catch(toastError);
  };

  useEffect(() => {
    if (!draft) return;
    const save = (): void => void saveDraft(account, assessment, studentId).catch(toastError);
    const timer = setTimeout(save, PAUSE);
    const subscription = AppState.addEventListener('change', save);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [account, assessment, studentId, draft]);

  const onLeave = useEffectEvent(finish);
  useEffect(() => () => onLeave(), []);

  const refused = refusedEdit(delivery);
  const grade = { ...stored, ...refused };
  const reading = draft ? readDraft(draft, markOf(stored), assessment.maxScore) : markOf(grade);
  const mark = 'score' in reading ? reading : markOf();
  const { score } = mark;

  function status(): ScoreField['status'] {
    if (markChange(stored, mark)) return 'saving';
    if (delivery) return isLive && delivery.attempts === 0 ? 'saving' : 'queued';
    return markChange(undefined, mark) || stored?.comment ? 'saved' : undefined;
  }

  return {
    text: draft?.text ?? notation.mark(mark),
    mark,
    percent: score === null ? null : percentOf(score, assessment.maxScore),
    comment: grade.comment ?? '',
    problem: 'problem' in reading ? reading.problem : undefined,
    status: status(),
    refused: refused && delivery,
    type: (text) => void typeScore(account, assessment.id, studentId, text).catch(toastError),
    finish,
  };
}
