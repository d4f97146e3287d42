import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useLocal } from '@/data';
import { postEdits } from '@/features/composer';

/** Leads back to an edit that a restart cut short, which the teacher may believe to be saved. */
export function UnsavedEdit({ postId }: { postId: string }): ReactNode {
  const { t } = useTranslation('wall');
  const { navigate } = useNavigation();
  return (
    <Notice
      tone="caution"
      icon="pencil"
      message={useLocal(postEdits, postId) && t('post.unsavedEdit')}
      action={{ label: t('post.resumeEdit'), onPress: () => navigate('EditPost', { postId }) }}
    />
  );
}
