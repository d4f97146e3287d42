import { firstCharacters } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useLocal } from '@/data';
import { copyWords } from '@/features/conversation';
import { commentDrafts, replyTargets } from './drafts';

const PREVIEW_CHARACTERS = 160;

/** What the user was typing when a post stopped taking comments. */
export function StrandedDraft({ postId }: { postId: string }): ReactNode {
  const { t } = useTranslation('comments');
  const parentId = useLocal(replyTargets, postId);
  const body = useLocal(commentDrafts, parentId ?? postId)?.body ?? '';
  const start = firstCharacters(body, PREVIEW_CHARACTERS);
  return (
    <Notice
      icon="create-outline"
      title={t('keptDraft')}
      message={start === body ? body : `${start}…`}
      action={{ label: t('copy'), onPress: () => copyWords(body) }}
    />
  );
}
