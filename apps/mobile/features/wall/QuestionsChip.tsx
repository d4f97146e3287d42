import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui';
import { useAccountState } from '@/data';
import { selectAskingGroupIds } from '@/features/comments';
import { selectNews } from './news';

/** Leads to a wall's questions, once it has any. Its teacher is told how many wait for her. */
export function QuestionsChip({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation(['wall', 'groups']);
  const { navigate } = useNavigation();
  const any = useAccountState((state) => selectAskingGroupIds(state).has(groupId));
  const count = useAccountState((state) => selectNews(state)[groupId]?.questions ?? 0);
  if (!any) return null;
  return (
    <Chip
      icon="help-circle-outline"
      label={count > 0 ? t('groups:openQuestions', { count }) : t('questions.ofWall')}
      className="self-start"
      onPress={() => navigate('WallQuestions', { groupId })}
    />
  );
}
