import { maxLength, routes } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack, type ScreenProps } from '@/components/navigation';
import { Button, FormTextField, Notice, Screen, Text, toast, useSchemaForm } from '@/components/ui';
import { selectRecord, useDevice, useSignedInAccount } from '@/data';
import { emailInput } from '@/features/auth';
import { useCreationId, useSubmit } from '@/features/errors';

export function SupportScreen({ route }: ScreenProps<'Support'>): ReactNode {
  const { t } = useTranslation('help');
  const device = useDevice();
  const account = useSignedInAccount();
  const me = account && selectRecord(account.store.getState(), 'users', account.userId);
  const id = useCreationId('support');
  const email = me?.email ?? route.params?.email ?? '';
  const form = useSchemaForm(routes.contactSupport.body, { id, email, body: '' });
  const { control, formState } = form;
  const goBack = useGoBack();

  const { submit } = useSubmit(form, {
    draft: 'support',
    unsaved: Boolean(formState.dirtyFields.body),
    send: (body) => device.call('contactSupport', { body }),
    onDone() {
      toast.success(t('contact.sent'));
      goBack();
    },
  });

  return (
    <Screen title={t('contact.title')} width="form">
      <Text tone="muted">{t('contact.intro')}</Text>
      <FormTextField {...emailInput} control={control} name="email" label={t('contact.email')} />
      <FormTextField
        control={control}
        name="body"
        label={t('contact.body')}
        rows={6}
        limit={maxLength.supportRequest}
      />
      <Notice tone="danger" message={formState.errors.root?.message} />
      <Button label={t('contact.send')} busy={formState.isSubmitting} onPress={submit} />
    </Screen>
  );
}
