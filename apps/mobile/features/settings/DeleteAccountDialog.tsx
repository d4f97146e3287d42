import { routes } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/modals';
import { FormTextField, Notice, toast, useSchemaForm } from '@/components/ui';
import { useDevice } from '@/data';
import { useSubmit } from '@/features/errors';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['settings', 'auth']);
  const device = useDevice();
  const form = useSchemaForm(routes.deleteAccount.body, { password: '' });
  const { isSubmitting, errors } = form.formState;

  const { submit, mayLeave } = useSubmit(form, {
    // The dialog goes with the account, before it could be told that it is done.
    send: (body) => device.deleteAccount(body).then(() => toast.success(t('deletion.done'))),
    fields: { wrongPassword: 'password' },
  });

  return (
    <Dialog
      destructive
      icon="trash"
      title={t('deletion.title')}
      message={t('deletion.message')}
      action={{ label: t('deletion.confirm'), onPress: submit, busy: isSubmitting }}
      mayClose={mayLeave}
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
