import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useAccountState, type AccountState, type OutboxEntry } from '@/data';
import { StrandedText } from '@/features/conversation';
import { isStranded, queuedComment } from './selectors';

function selectStranded(state: AccountState, groupId?: string): OutboxEntry[] {
  return state.outbox.filter((entry) => {
    const comment = queuedComment(entry);
    return comment && (!groupId || comment.groupId === groupId) && isStranded(state, comment);
  });
}

/** Unsent comments whose post is gone: one group's, or all. */
export function StrandedComments({ groupId }: { groupId?: string }): ReactNode {
  const { t } = useTranslation('comments');
  const stranded = useAccountState((state) => selectStranded(state, groupId), shallowEqual);
  return stranded.map((delivery) => (
    <StrandedText
      key={delivery.id}
      title={t('stranded')}
      text={queuedComment(delivery)?.body ?? ''}
      delivery={delivery}
    />
  ));
}
