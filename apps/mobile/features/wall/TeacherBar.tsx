import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { Group } from '@textbook/contract';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, RoundIcon, Tag, Text, Touchable } from '@/components/ui';
import { useAccount, useAccountState, useLocal } from '@/data';
import { forgetIfPosted, postDrafts } from '@/features/composer';
import { selectFeed, selectWaiting } from './selectors';

/** The top of a teacher's wall: where to write, and the rest of the class one tap away. */
export function TeacherBar({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation(['wall', 'groups']);
  const { navigate } = useNavigation();
  const groupId = group.id;
  const draft = useLocal(postDrafts, groupId);
  const questions = useAccountState((state) => selectWaiting(state)[groupId] ?? 0);
  const feed = useAccountState((state) => selectFeed(state, groupId));
  const scheduled = feed.scheduled.length;

  // Not while the composer is open over the wall: its next attempt needs the draft's id.
  const account = useAccount();
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) forgetIfPosted(account, groupId);
  }, [account, groupId, focused, feed]);

  return (
    <View className="gap-2">
      {!group.archived && (
        <Touchable
          aria-label={t('write')}
          className="flex-row items-center gap-3 rounded-2xl bg-card px-4 py-3"
          onPress={() => navigate('Compose', { from: groupId })}
        >
          <RoundIcon name="pencil" size={40} />
          <Text tone="muted" numberOfLines={1} className="flex-1">
            {draft?.body || t('prompt')}
          </Text>
          {draft && <Tag tone="caution" label={t('draft')} />}
        </Touchable>
      )}
      <View className="flex-row flex-wrap gap-x-2">
        <Chip
          icon="stats-chart-outline"
          label={t('groups:grades')}
          onPress={() => navigate('Grades', { groupId })}
        />
        {!group.archived && (
          <Chip
            icon="cloud-upload-outline"
            label={t('upload')}
            onPress={() => navigate('UploadMaterial', { groupId })}
          />
        )}
        {questions > 0 && (
          <Chip
            icon="help-circle-outline"
            label={t('groups:openQuestions', { count: questions })}
            onPress={() => navigate('Questions')}
          />
        )}
        {scheduled > 0 && (
          <Chip
            icon="time-outline"
            label={t('schedule.count', { count: scheduled })}
            onPress={() => navigate('ScheduledPosts', { groupId })}
          />
        )}
      </View>
    </View>
  );
}
