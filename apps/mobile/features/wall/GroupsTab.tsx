import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Box,
  Icon,
  Text,
  Touchable,
  TwoPane,
  useIsWide,
  type IconName,
} from '@/components/ui';
import { useAccountState } from '@/data';
import { useActivityCount } from '@/features/activity';
import { UnsentNotice } from '@/features/comments';
import { MemberCard, TeacherCard } from '@/features/due';
import { GroupList, useGroups, useTaughtGroups, WithGroup } from '@/features/groups';
import { selectWaitingTotal, useGroupStatuses, useNewsTotal } from './news';
import { Wall } from './Wall';

export const useGroupsBadge = (): number => useAccountState(selectWaitingTotal);

/** What is due and what waits, the user's groups, and on a wide screen the wall of one of them. */
export function GroupsTab({ notice }: { notice?: ReactNode }): ReactNode {
  const { navigate } = useNavigation();
  const wide = useIsWide();
  const groups = useGroups();
  const firstCurrent = groups.find(({ archived }) => !archived);
  const [chosenId, setChosenId] = useState<string>();
  const shown = wide ? (groups.find(({ id }) => id === chosenId) ?? firstCurrent) : undefined;
  const openWall = useCallback((groupId: string) => navigate('Wall', { groupId }), [navigate]);

  const list = (
    <GroupList
      statuses={useGroupStatuses()}
      selectedId={shown?.id}
      onOpen={wide ? setChosenId : openWall}
    >
      {notice}
      <UnsentNotice />
      {groups.length > 0 && <Overview hasCurrent={firstCurrent !== undefined} />}
    </GroupList>
  );
  if (!shown) return list;
  const wall = (
    <WithGroup groupId={shown.id} onBack={null}>
      {(group) => <Wall key={group.id} group={group} onBack={null} />}
    </WithGroup>
  );
  return <TwoPane list={list} detail={wall} />;
}

function Overview({ hasCurrent }: { hasCurrent: boolean }): ReactNode {
  const { t } = useTranslation(['wall', 'activity']);
  const { navigate } = useNavigation();
  const teaches = useTaughtGroups().length > 0;
  const news = useNewsTotal();
  return (
    <>
      {teaches && <TeacherCard waiting={news} />}
      {hasCurrent && <MemberCard onlyWithHomework={teaches} />}
      <Box className="flex-row flex-wrap gap-3">
        <Shortcut
          icon="notifications-outline"
          label={t('activity:title')}
          count={useActivityCount()}
          onPress={() => navigate('Activity')}
        />
        {teaches && (
          <Shortcut
            icon="help-circle-outline"
            label={t('questions.title')}
            count={news.questions}
            onPress={() => navigate('Questions')}
          />
        )}
      </Box>
    </>
  );
}

interface ShortcutProps {
  icon: IconName;
  label: string;
  count: number;
  onPress: () => void;
}

function Shortcut({ icon, label, count, onPress }: ShortcutProps): ReactNode {
  return (
    <Touchable
      className="min-h-[52px] max-w-full grow flex-row items-center gap-2 rounded-2xl bg-card px-3.5"
      onPress={onPress}
    >
      <Icon name={icon} size={20} tone="accent" />
      <Text variant="label" className="shrink grow text-left">
        {label}
      </Text>
      {count > 0 ? <Badge count={count} /> : <Icon name="chevron-forward" size={18} tone="muted" />}
    </Touchable>
  );
}
