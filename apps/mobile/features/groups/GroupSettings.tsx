import { useNavigation } from '@react-navigation/native';
import type { Group } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/modals';
import { Row, RowGroup } from '@/components/ui';
import { useAccount } from '@/data';
import { attempt } from '@/features/errors';

/** What a teacher can do to a group as a whole. */
export function GroupSettings({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation('groups');
  const account = useAccount();
  const navigation = useNavigation();
  const { id, name, archived } = group;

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
      <Row
        icon="archive"
        label={t(archived ? 'archive.restore' : 'archive.action')}
        onPress={archived ? () => setArchived(false) : archive}
      />
    </RowGroup>
  );
}
