import { useNavigation } from '@react-navigation/native';
import type { Group } from '@textbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Box,
  Button,
  EmptyState,
  SectionTitle,
  TabScreen,
  useFirstRows,
  type TabAction,
} from '@/components/ui';
import { useAccount, useMe } from '@/data';
import { AfterFirstFetch } from '@/features/errors';
import { GroupCard, type GroupStatus } from './GroupCard';
import { useGroups } from './useGroups';

interface Props {
  /** By group. */
  statuses: Readonly<Record<string, GroupStatus>>;
  selectedId?: string;
  onOpen: (groupId: string) => void;
  /** Stands above the groups. */
  children?: ReactNode;
}

export function GroupList({ statuses, selectedId, onOpen, children }: Props): ReactNode {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { catchUp } = useAccount();
  const { role, displayName } = useMe();
  const groups = useGroups();
  const current = groups.filter((group) => !group.archived);
  const firstRows = useFirstRows(current, 4);
  const archived = groups.filter((group) => group.archived);
  const [toggled, setToggled] = useState<boolean>();
  const showsArchived = toggled ?? current.length === 0;

  const join: TabAction = {
    label: t('join.action'),
    onPress: () => navigation.navigate('JoinGroup'),
  };
  const create: TabAction = {
    icon: 'add',
    label: t('form.create'),
    onPress: () => navigation.navigate('GroupForm'),
  };
  const { label, onPress } = role === 'teacher' ? create : join;

  const card = (group: Group): ReactNode => (
    <GroupCard
      key={group.id}
      group={group}
      {...statuses[group.id]}
      selected={group.id === selectedId}
      onOpen={onOpen}
    />
  );

  return (
    <TabScreen
      title={t('title')}
      subline={t('greeting', { name: displayName })}
      actions={role === 'teacher' ? [create, join] : [join]}
      onRefresh={catchUp}
    >
      <Box className="gap-3">
        {children}
        {current.length > 0 && <SectionTitle title={t('summary', { count: current.length })} />}
        {firstRows.map(card)}
        {current.length === 0 && (
          <AfterFirstFetch of="own">
            <EmptyState
              icon="people-outline"
              title={t(archived.length > 0 ? 'empty.onlyArchived' : 'empty.title')}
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
            onPress={() => setToggled(!showsArchived)}
          />
        )}
        {showsArchived && archived.map(card)}
      </Box>
    </TabScreen>
  );
}
