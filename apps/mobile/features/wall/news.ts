import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/components/ui';
import {
  selectByKey,
  selectOwnRecordsAreWhole,
  useAccountState,
  useIsLive,
  useRecordsByKey,
  type AccountState,
} from '@/data';
import { selectNewMembers, selectRequests, selectUnreadReplies } from '@/features/activity';
import {
  anyIsOpen,
  selectDiscussions,
  selectReports,
  selectWholeGroups,
} from '@/features/comments';
import { selectQuestionsToAnswer, selectUnreadPostCounts } from './selectors';

/** What a group can have for the user, the most pressing first. */
const kinds = [
  'reports',
  'requests',
  'questions',
  'replies',
  'posts',
  'comments',
  'members',
] as const;

/** Open reports, questions and requests for the group, and what is unread. Nothing is counted under two kinds. */
export type News = Record<(typeof kinds)[number], number>;

const noNews: News = {
  reports: 0,
  requests: 0,
  questions: 0,
  replies: 0,
  posts: 0,
  comments: 0,
  members: 0,
};

/** By group. One that the device does not hold whole is left out, unless it has open reports. */
export const selectNews = createSelector(
  [
    selectWholeGroups,
    selectOwnRecordsAreWhole,
    selectUnreadPostCounts,
    selectDiscussions,
    selectUnreadReplies,
    selectQuestionsToAnswer,
    selectReports,
    selectNewMembers,
    selectRequests,
  ],
  (groups, knowsMarks, posts, discussions, replies, questions, reports, members, requests) => {
    const all: Record<string, News> = {};
    const of = (groupId: string): News => (all[groupId] ??= { ...noNews });
    for (const id of knowsMarks ? Object.keys(groups) : []) {
      Object.assign(of(id), { posts: posts[id] ?? 0, members: members[id]?.length ?? 0 });
    }
    for (const some of reports.values()) if (anyIsOpen(some)) of(some[0].groupId).reports++;
    for (const { groupId } of questions) of(groupId).questions++;
    for (const { group } of requests) of(group.id).requests++;
    for (const { group } of replies) of(group.id).replies++;

    const counted = new Set([...questions, ...replies.map(({ comments }) => comments[0])]);
    const countedOn = new Set([...counted].map(({ postId }) => postId));
    for (const { group, postId, unread } of discussions.values()) {
      const others = countedOn.has(postId) ? unread.filter((one) => !counted.has(one)) : unread;
      if (others.length > 0) of(group.id).comments += others.length;
    }
    return all as Readonly<Record<string, News>>;
  },
);

/** What a badge counts. Classmates' talk and new members are shown, but call for nothing. */
const countWaiting = (
  { reports, requests, questions, replies, posts, comments }: News,
  teaches = false,
): number => reports + requests + questions + replies + posts + (teaches ? comments : 0);

/** By group, what waits for the user. */
const selectWaiting = createSelector(
  [selectNews, (state: AccountState) => selectByKey(state, 'groups')],
  (all, groups): Readonly<Record<string, number>> =>
    Object.fromEntries(
      Object.entries(all).map(([id, news]) => [id, countWaiting(news, groups[id]?.teaches)]),
    ),
);

export function selectWaitingTotal(state: AccountState): number {
  return Object.values(selectWaiting(state)).reduce((total, count) => total + count, 0);
}

const useNews = (): Readonly<Record<string, News>> => useAccountState(selectNews);

export function useNewsTotal(): News {
  const total = { ...noNews };
  for (const news of Object.values(useNews())) for (const kind of kinds) total[kind] += news[kind];
  return total;
}

export interface GroupStatus {
  label: string;
  tone: Tone;
  /** For its badge. */
  count: number;
}

const tones: Partial<Record<keyof News, Tone>> = {
  reports: 'danger',
  requests: 'caution',
  questions: 'caution',
};

/** By group: its two most pressing kinds of news in words, or that it has none. */
export function useGroupStatuses(): Readonly<Record<string, GroupStatus>> {
  const { t } = useTranslation(['activity', 'groups']);
  const all = useNews();
  const groups = useRecordsByKey('groups');
  // Without its server, a device cannot know that it is up to date.
  const live = useIsLive();
  return useMemo(() => {
    function statusOf(id: string, news: News): GroupStatus {
      const present = kinds.filter((kind) => news[kind] > 0).slice(0, 2);
      const words = present.map((kind) => t(`news.${kind}`, { count: news[kind] }));
      const upToDate = t(live ? 'groups:upToDate' : 'nothingNewOffline');
      const quiet = groups[id]?.archived ? t('groups:archived') : upToDate;
      return {
        label: words.join(' · ') || quiet,
        tone: present[0] ? (tones[present[0]] ?? 'accent') : 'muted',
        count: countWaiting(news, groups[id]?.teaches),
      };
    }
    return Object.fromEntries(Object.entries(all).map(([id, news]) => [id, statusOf(id, news)]));
  }, [all, groups, live, t]);
}
