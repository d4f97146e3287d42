import type { Group } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, classes, ListCard, Text, type Tone } from '@/components/ui';
import { selectGroupIsWhole, useAccountState } from '@/data';
import { GroupMark } from './GroupMark';
import { describeGroup, useMembers } from './useGroups';

/** What a group has for the user, in words and as the number on its badge. */
export interface GroupStatus {
  label: string;
  tone: Tone;
  count: number;
}

interface Props {
  group: Group;
  /** None until the device holds the group. */
  status: GroupStatus | undefined;
  selected: boolean;
  onPress: () => void;
}

export function GroupCard({ group, status, ...card }: Props): ReactNode {
  const { t } = useTranslation('groups');
  const { id, teaches, archived } = group;
  const whole = useAccountState((state) => selectGroupIsWhole(state, id));
  const { active } = useMembers(id);

  return (
    <ListCard
      title={group.name}
      detail={describeGroup(group)}
      status={status?.label ?? (archived ? t('archived') : undefined)}
      statusTone={status?.tone ?? 'muted'}
      trailing={
        <View>
          <GroupMark groupId={id} size={52} />
          {status?.count ? (
            <View
              className={classes(
                'absolute -right-2.5 -top-2.5 rounded-full p-0.5',
                card.selected ? 'bg-field' : 'bg-card',
              )}
            >
              <Badge count={status.count} tone="onDanger" />
            </View>
          ) : null}
        </View>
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
