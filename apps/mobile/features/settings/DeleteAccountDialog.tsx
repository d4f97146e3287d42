import { routes } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/modals';
import { FormTextField, Notice, toast, useSchemaForm } from '@/components/ui';
import { useAccount } from '@/data';
import { useSignOut } from '@/features/auth';
import { submitTo } from '@/features/errors';
import { openBookFolder } from '@/platform/bookFolder';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['settings', 'auth']);
  const signOut = useSignOut();
  const account = useAccount();
  const form = useSchemaForm(routes.deleteAccount.body, { password: '' });
  const { isSubmitting, errors } = form.formState;

  const submit = submitTo(
    form,
    async (body) => {
      await account.call('deleteAccount', { body });
      await signOut({ erase: true });
      await openBookFolder(account.key).erase();
      toast.success(t('deletion.done'));
    },
    { wrongPassword: 'password' },
  );

  return (
    <Dialog
      destructive
      icon="trash"
      title={t('deletion.title')}
      message={t('deletion.message')}
      action={{ label: t('deletion.confirm'), onPress: submit, busy: isSubmitting }}
      onClose={onClose}
    >
      <FormTextField
        secureTextEntry
        control={form.control}
        name="password"
        label={t('auth:password')}
        autoComplete="current-password"
      />
      <Notice tone="danger" message={errors.root?.message} />
    </Dialog>
  );
}
