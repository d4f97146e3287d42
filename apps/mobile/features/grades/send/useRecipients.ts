import {
  isSameReport,
  reportOf,
  type Assessment,
  type Grade,
  type MarkReport,
} from '@textbook/contract';
import type { RosterEntry } from '@textbook/gradebook';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { gradeKey, useAccountState, useRecordsByKey } from '@/data';
import { hasUnsavedDraft } from '../saving';
import { useRoster } from '../useGradebook';

export interface Recipient extends RosterEntry {
  mark: MarkReport;
  /** They were told of an earlier mark. */
  corrects: boolean;
  /** Why there is nothing to send them, if that is so. */
  obstacle?: 'unsaved' | 'unmarked' | 'sent' | 'unreachable';
}

const blank: Pick<Grade, 'score' | 'comment' | 'sent'> = { score: null, comment: '' };

/** Each student of the register, with what they would be told. */
export function useRecipients(assessment: Assessment): Recipient[] {
  const { id, groupId } = assessment;
  const roster = useRoster(groupId);
  const grades = useRecordsByKey('grades', id);
  const unsaved = useAccountState((state) => {
    const queued = new Set(state.outbox.map((entry) => entry.id));
    return roster.map(
      ({ student }) =>
        queued.has(gradeKey(id, student.id)) || hasUnsavedDraft(state, assessment, student.id),
    );
  }, shallowEqual);

  return useMemo(
    () =>
      roster.map((entry, index) => {
        const grade = grades[entry.student.id] ?? blank;
        const mark = reportOf(grade, assessment);
        function obstacle(): Recipient['obstacle'] {
          if (unsaved[index]) return 'unsaved';
          if (mark.score === null && !mark.status) return 'unmarked';
          if (isSameReport(mark, grade.sent)) return 'sent';
          return entry.student.email ? undefined : 'unreachable';
        }
        return { ...entry, mark, corrects: grade.sent !== undefined, obstacle: obstacle() };
      }),
    [roster, grades, unsaved, assessment],
  );
}
