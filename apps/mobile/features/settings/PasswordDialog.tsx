import { minLength, routes, type Body } from '@textbook/contract';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/modals';
import { FormTextField, Notice, toast, useSchemaForm } from '@/components/ui';
import { hasCode, useAccount } from '@/data';
import { useSubmit } from '@/features/errors';

export function PasswordDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const account = useAccount();
  const form = useSchemaForm(routes.changePassword.body, { currentPassword: '', newPassword: '' });
  const { control, formState } = form;

  /** New passwords whose replies were lost. Any of them may be the current one by now. */
  const unanswered = useRef(new Set<string>());

  async function change(typed: Body<'changePassword'>): Promise<void> {
    const { newPassword } = typed;
    const candidates = [typed.currentPassword, ...unanswered.current];
    for (const [index, currentPassword] of candidates.entries()) {
      try {
        return await account.call('changePassword', { body: { currentPassword, newPassword } });
      } catch (error) {
        if (hasCode(error, 'noConnection')) unanswered.current.add(newPassword);
        if (!hasCode(error, 'wrongPassword') || index === candidates.length - 1) throw error;
      }
    }
  }

  const { submit, mayLeave } = useSubmit(form, {
    send: change,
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
