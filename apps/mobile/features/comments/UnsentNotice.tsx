import { useNavigation } from '@react-navigation/native';
import type { Comment } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Notice } from '@/components/ui';
import { useAccountState, type AccountState } from '@/data';
import { isStranded, queuedComment } from './selectors';

/** A wall shows its stranded comments themselves, so it leaves them out here. */
function selectUnsent(state: AccountState, groupId?: string): Comment[] {
  return state.outbox
    .filter((entry) => entry.state !== 'sending')
    .flatMap((entry) => queuedComment(entry) ?? [])
    .filter((comment) => !groupId || (comment.groupId === groupId && !isStranded(state, comment)));
}

export const useHasUnsentComments = (): boolean =>
  useAccountState((state) => selectUnsent(state).length > 0);

/** Leads back to comments that failed after their author left the thread: one group's, or all. */
export function UnsentNotice({ groupId }: { groupId?: string }): ReactNode {
  const { t } = useTranslation('comments');
  const { navigate } = useNavigation();
  const unsent = useAccountState((state) => selectUnsent(state, groupId), shallowEqual);
  const [first] = unsent;
  if (!first) return null;
  return (
    <Notice
      tone="danger"
      message={t('unsent', { count: unsent.length })}
      action={{
        label: t('showUnsent'),
        onPress: () => navigate('Post', { postId: first.postId, commentId: first.id }),
      }}
    />
  );
}
