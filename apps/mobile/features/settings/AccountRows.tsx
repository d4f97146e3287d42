import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/modals';
import { Row, RowGroup } from '@/components/ui';
import { useDevice } from '@/data';
import { toastError } from '@/features/errors';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { PasswordDialog } from './PasswordDialog';

export function AccountRows(): ReactNode {
  const { t } = useTranslation('settings');
  const { signOut } = useDevice();
  const [dialog, setDialog] = useState<'password' | 'deletion'>();
  const close = (): void => setDialog(undefined);

  async function askToSignOut(): Promise<void> {
    const agreed = await confirm({
      icon: 'log-out',
      title: t('signOut.question'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.title'),
    });
    if (agreed) await signOut().catch(toastError);
  }

  return (
    <>
      <RowGroup title={t('account')}>
        <Row icon="key" label={t('password.title')} onPress={() => setDialog('password')} />
        <Row icon="log-out" label={t('signOut.title')} onPress={askToSignOut} />
        <Row
          destructive
          icon="trash"
          label={t('deletion.title')}
          onPress={() => setDialog('deletion')}
        />
      </RowGroup>
      {dialog === 'password' && <PasswordDialog onClose={close} />}
      {dialog === 'deletion' && <DeleteAccountDialog onClose={close} />}
    </>
  );
}
