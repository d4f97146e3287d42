import type { Comment } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui';

const looks = {
  open: { icon: 'help-circle', tone: 'caution' },
  answered: { icon: 'checkmark-circle', tone: 'success' },
  closed: { icon: 'checkmark-done', tone: 'muted' },
} as const;

export function QuestionTag({
  state,
}: {
  state: NonNullable<Comment['questionState']>;
}): ReactNode {
  const { t } = useTranslation('comments');
  return <Tag label={t(`state.${state}`)} {...looks[state]} />;
}
