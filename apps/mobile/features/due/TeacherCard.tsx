import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/components/ui';
import { selectTable, useAccountState, useCurrentRecordsAreWhole, useIsLive } from '@/data';
import { progressOf } from './agenda';
import { isPast, isWithinAWeekOf } from './dueDates';
import { HomeCard, type Line } from './HomeCard';
import { useHomework } from './useHomework';
import { useNow } from './useNow';

const ROWS = 2;

/** The most pressing first, each with its tone for when it leads. */
const WAITING = [
  ['reports', 'danger'],
  ['requests', 'caution'],
  ['questions', 'caution'],
  ['comments', 'accent'],
  ['members', 'accent'],
] as const;

type Waiting = Record<(typeof WAITING)[number][0], number>;

/** What waits for a teacher, and how much is ticked of the homework due within a week of today. */
export function TeacherCard({ waiting }: { waiting: Waiting }): ReactNode {
  const { t } = useTranslation(['due', 'activity']);
  const { navigate } = useNavigation();
  const formats = useFormats();
  const [homework, now, whole] = [useHomework().teacher, useNow(), useCurrentRecordsAreWhole()];
  const completions = useAccountState((state) => selectTable(state, 'completions'));
  const members = useAccountState((state) => selectTable(state, 'members'));
  const live = useIsLive();

  const near = homework.filter(({ post }) => isWithinAWeekOf(post.dueAt, now));
  const progress = near.map(({ post }) =>
    progressOf(post, Object.values(members[post.groupId] ?? {}), completions[post.id]),
  );
  const done = progress.reduce((sum, one) => sum + one.done.length, 0);
  const total = progress.reduce((sum, one) => sum + one.notDone.length, done);

  const lines = WAITING.filter(([key]) => waiting[key] > 0).map(([key, tone], index): Line => [
    t(`waiting.${key}`, { count: waiting[key] }),
    index === 0 ? tone : 'muted',
  ]);
  if (!whole) lines.push([t('partial'), 'muted']);
  else if (lines.length === 0)
    lines.push(
      live ? [t('waiting.nothing'), 'success'] : [t('activity:nothingNewOffline'), 'muted'],
    );
  if (whole && homework.length === 0 && lines.length === 1)
    lines.push([t('none.teacher'), 'muted']);

  const ahead = homework.filter(({ post }) => !isPast(post.dueAt, now));
  const behind = near.filter(({ post }) => isPast(post.dueAt, now)).reverse();
  return (
    <HomeCard
      {...{ lines, done, total, now }}
      title={t('waiting.title')}
      figure={formats.percent(total && Math.floor((100 * done) / total), 0)}
      caption={t('ring.teacher')}
      next={[...ahead, ...behind].slice(0, ROWS)}
      hasHomework={homework.length > 0}
      onPress={() => navigate('Activity')}
    />
  );
}
