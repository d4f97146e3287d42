import type { Group } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Icon, ListCard, Text, type Tone } from '@/components/ui';
import { selectGroupIsWhole, useAccountState, useOwnRecordsAreWhole } from '@/data';
import { describeGroup, useMembers } from './useGroups';

interface Props {
  group: Group;
  /** Unread posts for a member, open questions for the teacher. */
  waiting: number;
  selected: boolean;
  onPress: () => void;
}

export function GroupCard({ group, waiting, ...card }: Props): ReactNode {
  const { t } = useTranslation('groups');
  const { teaches } = group;
  const whole = useAccountState((state) => selectGroupIsWhole(state, group.id));
  const knowsUnread = useOwnRecordsAreWhole() || teaches;
  const { active } = useMembers(group.id);

  function statusOf(): [string, Tone] | [] {
    if (group.archived) return [t('archived'), 'muted'];
    if (!whole || !knowsUnread) return [];
    if (waiting === 0) return [t('upToDate'), 'muted'];
    if (teaches) return [t('openQuestions', { count: waiting }), 'caution'];
    return [t('unread', { count: waiting }), 'accent'];
  }
  const [status, tone] = statusOf();

  return (
    <ListCard
      title={group.name}
      detail={describeGroup(group)}
      status={status}
      statusTone={tone}
      trailing={
        waiting > 0 ? (
          <Badge count={waiting} tone={teaches ? 'caution' : 'onAccent'} />
        ) : (
          <Icon name="chevron-forward" size={18} tone="muted" />
        )
      }
      {...card}
    >
      {(whole || !teaches) && (
        <Text variant="caption" tone="muted">
          {teaches
            ? t('members.count', { count: active.length })
            : `${group.teacherName} · ${group.teacherEmail}`}
        </Text>
      )}
    </ListCard>
  );
}
