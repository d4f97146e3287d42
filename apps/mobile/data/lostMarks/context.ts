import type { Grade } from '@textbook/contract';
import type { MarkContext } from '../outbox/entry';
import { selectRecord } from '../records/selectors';
import type { AccountState } from '../store';

export function contextOf(
  state: AccountState,
  { assessmentId, groupId, studentId }: Pick<Grade, 'assessmentId' | 'groupId' | 'studentId'>,
): MarkContext | undefined {
  const assessment = selectRecord(state, 'assessments', assessmentId, groupId);
  const {
    displayName = '',
    registerName,
    email,
  } = selectRecord(state, 'members', studentId, groupId) ?? {};
  const groupName = selectRecord(state, 'groups', groupId)?.name ?? '';
  return assessment && { assessment, groupName, student: { displayName, registerName, email } };
}
