import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/modals';
import { Row, RowGroup } from '@/components/ui';
import { useDevice, useMe, useStaysSignedIn } from '@/data';
import { confirmPlainHttp, StaySignedInSwitch } from '@/features/auth';
import { toastError } from '@/features/errors';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { PasswordDialog } from './PasswordDialog';
import { TeacherCodeRow } from './TeacherCodeRow';

export function AccountRows(): ReactNode {
  const { t } = useTranslation('settings');
  const device = useDevice();
  const stays = useStaysSignedIn();
  const teaches = useMe().role === 'teacher';
  const [dialog, setDialog] = useState<'password' | 'deletion'>();
  const close = (): void => setDialog(undefined);

  /** Both dialogs send a password. */
  async function open(name: typeof dialog): Promise<void> {
    if (await confirmPlainHttp(device)) setDialog(name);
  }

  async function askToSignOut(): Promise<void> {
    const agreed = await confirm({
      icon: 'log-out',
      title: t('signOut.question'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.title'),
    });
    if (agreed) await device.signOut().catch(toastError);
  }

  return (
    <>
      <RowGroup title={t('account')}>
        {teaches && <TeacherCodeRow />}
        {device.asksToStaySignedIn && (
          <StaySignedInSwitch
            icon="desktop"
            value={stays}
            onChange={(stay) => device.setStaySignedIn(stay).catch(toastError)}
          />
        )}
        <Row icon="key" label={t('password.title')} onPress={() => open('password')} />
        <Row icon="log-out" label={t('signOut.title')} onPress={askToSignOut} />
        <Row
          destructive
          icon="trash"
          label={t('deletion.title')}
          onPress={() => open('deletion')}
        />
      </RowGroup>
      {dialog === 'password' && <PasswordDialog onClose={close} />}
      {dialog === 'deletion' && <DeleteAccountDialog onClose={close} />}
    </>
  );
}
