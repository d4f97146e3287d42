import { useNavigation } from '@react-navigation/native';
import type { Group } from '@textbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, TabScreen, useFirstRows, type HeaderAction } from '@/components/ui';
import { useAccount, useMe, useOwnRecordsAreWhole } from '@/data';
import { AfterFirstFetch } from '@/features/errors';
import { GroupCard } from './GroupCard';
import { useGroups } from './useGroups';

interface Props {
  /** By group: how much on its wall waits for the user. */
  waiting: Readonly<Record<string, number>>;
  selectedId?: string;
  onOpen: (groupId: string) => void;
  /** Stands above the groups. */
  children?: ReactNode;
}

export function GroupList({ waiting, selectedId, onOpen, children }: Props): ReactNode {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { catchUp } = useAccount();
  const { role } = useMe();
  const groups = useGroups();
  const whole = useOwnRecordsAreWhole();
  const current = groups.filter((group) => !group.archived);
  const firstRows = useFirstRows(current, 10);
  const archived = groups.filter((group) => group.archived);
  const [showsArchived, setShowsArchived] = useState(false);

  const join: HeaderAction = {
    icon: 'enter-outline',
    label: t('join.action'),
    onPress: () => navigation.navigate('JoinGroup'),
  };
  const create: HeaderAction = {
    icon: 'add',
    label: t('form.create'),
    onPress: () => navigation.navigate('GroupForm'),
  };
  const { label, onPress } = role === 'teacher' ? create : join;

  const card = (group: Group): ReactNode => (
    <GroupCard
      key={group.id}
      group={group}
      waiting={waiting[group.id] ?? 0}
      selected={group.id === selectedId}
      onPress={() => onOpen(group.id)}
    />
  );

  return (
    <TabScreen
      title={t('title')}
      subline={whole && current.length > 0 && t('summary', { count: current.length })}
      actions={role === 'teacher' ? [join, create] : [join]}
      onRefresh={catchUp}
    >
      <View className="gap-3">
        {children}
        {firstRows.map(card)}
        {current.length === 0 && (
          <AfterFirstFetch of="own">
            <EmptyState
              icon="people-outline"
              title={t('empty.title')}
              message={t(`empty.${role}`)}
              action={{ label, onPress }}
            />
          </AfterFirstFetch>
        )}
        {archived.length > 0 && (
          <Button
            compact
            variant="plain"
            tone="muted"
            icon={showsArchived ? 'chevron-up' : 'chevron-down'}
            label={t('showArchived', { count: archived.length })}
            aria-expanded={showsArchived}
            onPress={() => setShowsArchived(!showsArchived)}
          />
        )}
        {showsArchived && archived.map(card)}
      </View>
    </TabScreen>
  );
}
