import type { Group } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '@/components/navigation';
import { EmptyState, Screen } from '@/components/ui';
import { useRecord } from '@/data';
import { AfterFirstFetch } from '@/features/errors';

interface Props {
  groupId: string;
  children: (group: Group) => ReactNode;
}

/** Shows a group's screen, or why not: a member can be removed while looking at it. */
export function WithGroup({ groupId, children }: Props): ReactNode {
  const group = useRecord('groups', groupId);
  return group ? children(group) : <Gone />;
}

function Gone(): ReactNode {
  const { t } = useTranslation(['groups', 'common']);
  const onPress = useGoBack();
  return (
    <Screen title={t('title')}>
      <AfterFirstFetch>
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
