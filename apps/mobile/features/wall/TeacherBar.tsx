import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { Group } from '@textbook/contract';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Chip, RoundIcon, Tag, Text, Touchable } from '@/components/ui';
import { useAccount, useAccountState, useAllLocal, useLocal, useRecordsByKey } from '@/data';
import { forgetIfPosted, postDrafts } from '@/features/composer';
import { selectNews } from './news';
import { QuestionsChip } from './QuestionsChip';
import { selectFeed } from './selectors';

/** The top of a teacher's wall: where to write, and the rest of the class one tap away. */
export function TeacherBar({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation(['wall', 'groups', 'activity']);
  const { navigate } = useNavigation();
  const groupId = group.id;
  const groups = useRecordsByKey('groups');
  const materials = useRecordsByKey('materials');
  // A draft that was begun in a book or from an old post shows on the walls that it is for, or on all until it names one.
  const otherDraftKeys = Object.entries(useAllLocal(postDrafts))
    .filter(([key]) => !groups[key])
    .filter(([, { groupIds }]) => groupIds.length === 0 || groupIds.includes(groupId))
    .map(([key]) => key);
  const reports = useAccountState((state) => selectNews(state)[groupId]?.reports ?? 0);
  const scheduled = useAccountState((state) => selectFeed(state, groupId).scheduled.length);

  return (
    <Box className="gap-2">
      {!group.archived && <ComposerCard draftKey={groupId} label={t('write')} />}
      {!group.archived &&
        otherDraftKeys.map((key) => (
          <ComposerCard
            key={key}
            draftKey={key}
            label={t(materials[key] ? 'bookDraft' : 'reusedDraft')}
          />
        ))}
      <Box className="flex-row flex-wrap gap-x-2">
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
        <QuestionsChip groupId={groupId} />
        {reports > 0 && (
          <Chip
            icon="flag-outline"
            label={t('activity:news.reports', { count: reports })}
            onPress={() => navigate('Activity')}
          />
        )}
        {scheduled > 0 && (
          <Chip
            icon="time-outline"
            label={t('schedule.count', { count: scheduled })}
            onPress={() => navigate('ScheduledPosts', { groupId })}
          />
        )}
      </Box>
    </Box>
  );
}

/** Opens the composer, and shows the draft that waits there. */
function ComposerCard({ draftKey, label }: { draftKey: string; label: string }): ReactNode {
  const { t } = useTranslation('wall');
  const { navigate } = useNavigation();
  const draft = useLocal(postDrafts, draftKey);

  // Not while the composer is open over the wall: its next attempt needs the draft's id.
  const account = useAccount();
  const focused = useIsFocused();
  const posts = useAccountState(({ records }) => draft?.id && records.posts);
  useEffect(() => {
    if (focused) forgetIfPosted(account, draftKey);
  }, [account, draftKey, focused, posts]);

  return (
    <Touchable
      aria-label={label}
      className="flex-row items-center gap-3 rounded-2xl bg-card px-4 py-3"
      onPress={() => navigate('Compose', { from: draftKey })}
    >
      <RoundIcon name={draft?.quote ? 'book' : 'pencil'} size={40} />
      <Text tone="muted" numberOfLines={1} className="flex-1">
        {draft?.title || draft?.body || draft?.quote?.text || t('prompt')}
      </Text>
      {draft && <Tag tone="caution" label={t('draft')} />}
    </Touchable>
  );
}
