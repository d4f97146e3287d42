import { useNavigation } from '@react-navigation/native';
import type { Group } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, showMenu } from '@/components/modals';
import { Row, RowGroup, Switch, toast } from '@/components/ui';
import { useAccount, useGroupIsWhole, useRecords } from '@/data';
import { attempt } from '@/features/errors';
import { useChooseColleague } from './handOver';

/** What a teacher can do to a group as a whole. */
export function GroupSettings({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation('groups');
  const account = useAccount();
  const navigation = useNavigation();
  const { id, name, archived } = group;
  const chooseColleague = useChooseColleague(group);
  const whole = useGroupIsWhole(id);
  const posts = useRecords('posts', id);

  const setArchived = (value: boolean): Promise<unknown> =>
    attempt(account.call('updateGroup', { params: { id }, body: { archived: value } }));

  async function archive(): Promise<void> {
    const agreed = await confirm({
      icon: 'archive',
      title: t('archive.title', { name }),
      message: t('archive.message'),
      confirmLabel: t('archive.confirm'),
    });
    if (agreed) await setArchived(true);
  }

  /** Scheduled posts wait while a group is archived, and the overdue ones go out when it is not. */
  function restore(): void {
    if (!whole) return toast.info(t('archive.fetching'));
    const now = account.clock.now().toISOString();
    const count = posts.filter(({ scheduledFor }) => scheduledFor && scheduledFor <= now).length;
    if (count === 0) return void setArchived(false);
    showMenu({
      title: t('archive.overdue', { count }),
      message: t('archive.overdueMessage', { count }),
      actions: [
        {
          icon: 'time-outline',
          label: t('archive.review'),
          onPress: () => navigation.navigate('ScheduledPosts', { groupId: id }),
        },
        {
          icon: 'paper-plane-outline',
          label: t('archive.restoreAndPost'),
          onPress: () => setArchived(false),
        },
      ],
    });
  }

  async function changeCode(): Promise<void> {
    const agreed = await confirm({
      icon: 'key',
      title: t('code.changeTitle'),
      message: t('code.changeMessage'),
      confirmLabel: t('code.changeConfirm'),
    });
    if (agreed) await attempt(account.call('changeJoinCode', { params: { id } }));
  }

  return (
    <RowGroup>
      <Row
        icon="stats-chart"
        label={t('grades')}
        onPress={() => navigation.navigate('Grades', { groupId: id })}
      />
      {!archived && (
        <Row
          icon="pencil"
          label={t('form.edit')}
          onPress={() => navigation.navigate('GroupForm', { groupId: id })}
        />
      )}
      {!archived && <Row icon="key" label={t('code.change')} onPress={changeCode} />}
      {!archived && (
        <Switch
          icon="lock-closed"
          label={t('closed.action')}
          value={group.closed ?? false}
          onChange={(closed) =>
            attempt(account.call('updateGroup', { params: { id }, body: { closed } }))
          }
        />
      )}
      <Row icon="swap-horizontal" label={t('handOver.action')} onPress={chooseColleague} />
      <Row
        icon="duplicate"
        label={t('copy.action')}
        onPress={() => navigation.navigate('GroupForm', { from: id })}
      />
      <Row
        icon="archive"
        label={t(archived ? 'archive.restore' : 'archive.action')}
        onPress={archived ? restore : archive}
      />
    </RowGroup>
  );
}
