import { useIsFocused } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import type { ViewToken } from '@shopify/flash-list';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, EmptyState, List, Screen, SectionTitle } from '@/components/ui';
import {
  selectByKey,
  useAccount,
  useAccountState,
  useCurrentRecordsAreWhole,
  useIsLive,
  type AccountState,
} from '@/data';
import { anyIsOpen, selectReports } from '@/features/comments';
import { attempt, Unfetched } from '@/features/errors';
import { useTaughtGroups } from '@/features/groups';
import { useInForeground } from '@/platform/useInForeground';
import { EntryRow } from './EntryRow';
import { ReportCard } from './ReportCard';
import { arrangeRows, type ReportEntry, type Row } from './rows';
import {
  markAllRead,
  markMembersSeen,
  selectEntries,
  useActivityCount,
  useAnyUnread,
} from './selectors';

/** A list works out a place for every row that it is given, and thousands can be unread. */
const ROWS_AT_ONCE = 150;

const viewabilityConfig = { itemVisiblePercentThreshold: 60, minimumViewTime: 300 };

const selectListed = createSelector(
  [selectEntries, selectReports, (state: AccountState) => selectByKey(state, 'groups')],
  (entries, byComment, groups) => [
    ...entries,
    ...[...byComment.values()].flatMap((reports): ReportEntry | [] => {
      const [{ commentId, groupId, createdAt: at }] = reports;
      const [key, group] = [`report/${commentId}`, groups[groupId]];
      if (!group?.teaches) return [];
      return { kind: 'report', key, group, at, unread: anyIsOpen(reports), reports };
    }),
  ],
);

/** One list over all groups: answers and replies for a member, and the whole wall for its teacher. */
export function ActivityScreen(): ReactNode {
  const { t } = useTranslation('activity');
  const account = useAccount();
  const whole = useCurrentRecordsAreWhole();
  const teaches = useTaughtGroups().length > 0;
  const live = useIsLive();
  const count = useActivityCount();
  const anyUnread = useAnyUnread();
  const entries = useAccountState(selectListed);

  const unread = useMemo(() => entries.filter((entry) => entry.unread), [entries]);
  const [wasNew, setWasNew] = useState(() => new Set(unread.map(({ key }) => key)));
  if (unread.some(({ key }) => !wasNew.has(key))) {
    setWasNew(new Set([...wasNew, ...unread.map(({ key }) => key)]));
  }
  const all = useMemo(() => arrangeRows(entries, wasNew), [entries, wasNew]);
  const [listed, setListed] = useState(ROWS_AT_ONCE);
  const rows = useMemo(() => all.slice(0, listed), [all, listed]);
  const onViewableItemsChanged = useSeenMembers(rows);

  const readAll = {
    icon: 'checkmark-done',
    label: t('markAllRead'),
    onPress: () => attempt(markAllRead(account)),
  } as const;
  return (
    <Screen
      scroll={false}
      title={t('title')}
      subline={
        whole && (count > 0 ? t('count', { count }) : t(live ? 'nothingNew' : 'nothingNewOffline'))
      }
      actions={anyUnread ? [readAll] : []}
    >
      <List
        {...{ viewabilityConfig, onViewableItemsChanged }}
        gap={8}
        data={rows}
        onEndReached={() => setListed(rows.length + ROWS_AT_ONCE)}
        onEndReachedThreshold={3}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => (kind === 'heading' || kind === 'report' ? kind : 'entry')}
        onRefresh={account.catchUp}
        renderItem={({ item }) => {
          if (item.kind === 'heading') return <SectionTitle title={t(`section.${item.key}`)} />;
          if (item.kind === 'report')
            return <ReportCard group={item.group} reports={item.reports} />;
          return <EntryRow entry={item} />;
        }}
        ListEmptyComponent={
          whole ? (
            <EmptyState
              icon="notifications-outline"
              title={t('none')}
              message={t(teaches ? 'noneMessage.teacher' : 'noneMessage.student')}
            />
          ) : null
        }
        ListFooterComponent={
          whole ? null : (
            <Box className="pt-2">
              <Unfetched />
            </Box>
          )
        }
      />
    </Screen>
  );
}

/** New members are seen once their entry is, since it has no more to read behind it. */
function useSeenMembers(rows: Row[]): (info: { viewableItems: ViewToken<Row>[] }) => void {
  const account = useAccount();
  const [focused, inForeground] = [useIsFocused(), useInForeground()];
  const [inView, setInView] = useState<number[]>([]);
  useEffect(() => {
    if (!focused || !inForeground) return;
    const groupIds = inView
      .map((index) => rows[index])
      .flatMap((row) => (row?.kind === 'joined' ? row.group.id : []));
    // If that cannot be saved, they stay new.
    markMembersSeen(account, groupIds).catch(() => undefined);
  }, [account, focused, inForeground, inView, rows]);
  return ({ viewableItems }) => setInView(viewableItems.flatMap(({ index }) => index ?? []));
}
