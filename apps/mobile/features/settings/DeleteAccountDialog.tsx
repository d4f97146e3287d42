import { routes } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/modals';
import { FormTextField, Notice, toast, useSchemaForm } from '@/components/ui';
import { useDevice } from '@/data';
import { submitTo } from '@/features/errors';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['settings', 'auth']);
  const device = useDevice();
  const form = useSchemaForm(routes.deleteAccount.body, { password: '' });
  const { isSubmitting, errors } = form.formState;

  const submit = submitTo(
    form,
    async (body) => {
      await device.deleteAccount(body);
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
