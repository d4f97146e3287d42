import { useNavigation } from '@react-navigation/native';
import type { Group } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/modals';
import type { ScreenProps } from '@/components/navigation';
import { Row, RowGroup, Screen } from '@/components/ui';
import { useAccount } from '@/data';
import { attempt } from '@/features/errors';
import { GroupSettings } from './GroupSettings';
import { AskToTeachRow, TeacherRequests } from './handOver';
import { JoinCode } from './JoinCode';
import { MemberRow } from './MemberRow';
import { TeacherRow } from './TeacherRow';
import { describeGroup, useMembers } from './useGroups';
import { WithGroup } from './WithGroup';

export function GroupScreen({ route }: ScreenProps<'Group'>): ReactNode {
  const { catchUp } = useAccount();
  return (
    <WithGroup groupId={route.params.groupId}>
      {(group) => (
        <Screen title={group.name} subline={describeGroup(group)} onRefresh={catchUp}>
          {group.teaches ? <ForTeacher group={group} /> : <ForMember group={group} />}
        </Screen>
      )}
    </WithGroup>
  );
}

function ForTeacher({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation('groups');
  const { active, former } = useMembers(group.id);
  const rows = (members: typeof active): ReactNode =>
    members.map((member) => <MemberRow key={member.userId} group={group} member={member} />);
  return (
    <>
      <TeacherRequests group={group} />
      <JoinCode group={group} />
      <GroupSettings group={group} />
      <RowGroup title={t('members.count', { count: active.length })}>
        {active.length > 0 ? rows(active) : <Row label={t('members.none')} />}
      </RowGroup>
      {former.length > 0 && <RowGroup title={t('members.former')}>{rows(former)}</RowGroup>}
    </>
  );
}

function ForMember({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation('groups');
  const account = useAccount();
  const navigation = useNavigation();

  async function leave(): Promise<void> {
    const agreed = await confirm({
      title: t('leave.title', { name: group.name }),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      destructive: true,
    });
    if (agreed && (await attempt(account.call('leaveGroup', { params: { id: group.id } })))) {
      // On a slow link the user may be somewhere else by now.
      if (navigation.isFocused()) navigation.navigate('Tabs', { screen: 'Groups' }, { pop: true });
    }
  }

  return (
    <>
      <RowGroup title={t('teacher')}>
        <TeacherRow group={group} />
      </RowGroup>
      <RowGroup>
        {group.asksToTeach !== undefined && <AskToTeachRow group={group} />}
        <Row destructive icon="exit" label={t('leave.action')} onPress={leave} />
      </RowGroup>
    </>
  );
}
