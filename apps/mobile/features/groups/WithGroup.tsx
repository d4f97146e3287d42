import type { Group } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '@/components/navigation';
import { EmptyState, Screen } from '@/components/ui';
import { useGroupIsWhole, useRecord } from '@/data';
import { AfterFirstFetch, Unfetched } from '@/features/errors';
import { describeGroup } from './useGroups';

interface Props {
  groupId: string;
  /** Null in a pane, which has no back button. */
  onBack?: null;
  children: (group: Group) => ReactNode;
}

/** Shows a group's screen, or why not: a member can be removed, and half a group is never shown. */
export function WithGroup({ groupId, onBack, children }: Props): ReactNode {
  const group = useRecord('groups', groupId);
  const whole = useGroupIsWhole(groupId);
  if (!group) return <Gone />;
  if (whole) return children(group);
  return (
    <Screen title={group.name} subline={describeGroup(group)} onBack={onBack}>
      <Unfetched />
    </Screen>
  );
}

function Gone(): ReactNode {
  const { t } = useTranslation(['groups', 'common']);
  const onPress = useGoBack();
  return (
    <Screen title={t('title')}>
      <AfterFirstFetch of="own">
        <EmptyState
          icon="people-outline"
          title={t('gone.title')}
          message={t('gone.message')}
          action={{ label: t('common:close'), onPress }}
        />
      </AfterFirstFetch>
    </Screen>
  );
}
