import type { Group } from '@textbook/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Box, classes, ListCard, Text, type Tone } from '@/components/ui';
import { selectGroupIsWhole, useAccountState } from '@/data';
import { GroupMark } from './GroupMark';
import { describeGroup, useMembers } from './useGroups';

/** What a group has for the user, in words and as the number on its badge. */
export interface GroupStatus {
  label: string;
  tone: Tone;
  count: number;
}

/** It has no status until the device holds the group. */
interface Props extends Partial<GroupStatus> {
  group: Group;
  selected: boolean;
  onOpen: (groupId: string) => void;
}

/** Each comment that is read makes new statuses for all groups, so it takes the parts of its own. */
export const GroupCard = memo(function GroupCard({
  group,
  selected,
  onOpen,
  ...status
}: Props): ReactNode {
  const { t } = useTranslation('groups');
  const { id, teaches, archived } = group;
  const whole = useAccountState((state) => selectGroupIsWhole(state, id));
  const { active } = useMembers(id);

  return (
    <ListCard
      title={group.name}
      detail={describeGroup(group)}
      status={status.label ?? (archived ? t('archived') : undefined)}
      statusTone={status.tone ?? 'muted'}
      trailing={
        <Box>
          <GroupMark groupId={id} size={52} />
          {status.count ? (
            <Box
              className={classes(
                'absolute -right-2.5 -top-2.5 rounded-full p-0.5',
                selected ? 'bg-field' : 'bg-card',
              )}
            >
              <Badge count={status.count} tone="onDanger" />
            </Box>
          ) : null}
        </Box>
      }
      selected={selected}
      onPress={() => onOpen(id)}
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
});
