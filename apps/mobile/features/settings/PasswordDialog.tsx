import { minLength, routes } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/modals';
import { FormTextField, Notice, toast, useSchemaForm } from '@/components/ui';
import { useAccount } from '@/data';
import { useSubmit } from '@/features/errors';

export function PasswordDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const account = useAccount();
  const form = useSchemaForm(routes.changePassword.body, { currentPassword: '', newPassword: '' });
  const { control, formState } = form;

  const { submit, mayLeave } = useSubmit(form, {
    send: (body) => account.call('changePassword', { body }),
    onDone() {
      toast.success(t('password.saved'));
      onClose();
    },
    fields: { wrongPassword: 'currentPassword' },
  });

  return (
    <Dialog
      icon="key"
      title={t('password.title')}
      message={t('password.message')}
      action={{ label: t('common:save'), onPress: submit, busy: formState.isSubmitting }}
      mayClose={mayLeave}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        secureTextEntry
        control={control}
        name="currentPassword"
        label={t('password.current')}
        autoComplete="current-password"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        secureTextEntry
        control={control}
        name="newPassword"
        label={t('password.new')}
        hint={t('auth:passwordHint', { limit: minLength.password })}
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      <Notice tone="danger" message={formState.errors.root?.message} />
    </Dialog>
  );
}
