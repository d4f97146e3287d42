import type { Group, Member } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, showMenu } from '@/components/modals';
import { Box, Button, Card, Row, Text, toast } from '@/components/ui';
import { useAccount } from '@/data';
import { attempt } from '@/features/errors';
import { useMembers } from './useGroups';

/** With the address, since anyone can sign up under any name. */
const identify = ({ displayName, email }: Member): string => `${displayName} (${email})`;

function useHandOver({ id, name: group }: Group): (colleague: Member) => Promise<void> {
  const { t } = useTranslation('groups');
  const account = useAccount();

  return async (colleague) => {
    const { userId, displayName: name } = colleague;
    const agreed = await confirm({
      icon: 'swap-horizontal',
      title: t('handOver.title', { group, name }),
      message: t('handOver.message', { name: identify(colleague) }),
      confirmLabel: t('handOver.confirm'),
    });
    if (!agreed) return;
    // The server takes no marks from a former teacher.
    if (
      account.store
        .getState()
        .outbox.some((entry) => entry.route === 'putGrade' && entry.state !== 'refused')
    ) {
      return toast.error(t('handOver.marksUnsent'));
    }
    const handed = await attempt(
      account.call('handOverGroup', { params: { id }, body: { userId } }),
    );
    if (handed) toast.success(t('handOver.done', { name }));
  };
}

/** Offers the teachers who are in the group, or says how one gets there. */
export function useChooseColleague(group: Group): () => void {
  const { t } = useTranslation('groups');
  const handOver = useHandOver(group);
  const colleagues = useMembers(group.id).active.filter(({ role }) => role === 'teacher');
  const joinable = !group.closed && !group.archived;
  return () =>
    showMenu({
      title: t('handOver.action'),
      message: t(
        colleagues.length > 0
          ? 'handOver.choose'
          : joinable
            ? 'handOver.nobody'
            : 'handOver.nobodyClosed',
      ),
      actions: colleagues.map((colleague) => ({
        icon: 'person-outline',
        label: identify(colleague),
        onPress: () => handOver(colleague),
      })),
    });
}

/** For the teacher: the former teachers who ask for the group back. */
export function TeacherRequests({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation('groups');
  const account = useAccount();
  const handOver = useHandOver(group);
  const decline = ({ userId }: Member): Promise<unknown> =>
    attempt(
      account.call('updateMember', {
        params: { id: group.id, userId },
        body: { asksToTeach: false },
      }),
    );

  return useMembers(group.id)
    .active.filter(({ asksToTeach }) => asksToTeach)
    .map((colleague) => (
      <Card key={colleague.userId}>
        <Text weight="medium">{t('handOver.asks', { name: colleague.displayName })}</Text>
        <Box className="flex-row flex-wrap gap-2">
          <Button
            compact
            className="grow"
            variant="secondary"
            label={t('handOver.decline')}
            onPress={() => decline(colleague)}
          />
          <Button
            compact
            className="grow"
            label={t('handOver.handBack')}
            onPress={() => handOver(colleague)}
          />
        </Box>
      </Card>
    ));
}

/** For a former teacher. */
export function AskToTeachRow({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation('groups');
  const account = useAccount();
  const { id, asksToTeach: asked, teacherName: name } = group;
  return (
    <Row
      icon="swap-horizontal"
      label={t(asked ? 'handOver.withdraw' : 'handOver.ask')}
      detail={t(asked ? 'handOver.waiting' : 'handOver.askHint', { name })}
      onPress={() =>
        attempt(account.call('askToTeach', { params: { id }, body: { asksToTeach: !asked } }))
      }
    />
  );
}
