import { routes } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '@/components/navigation';
import { Button, FormTextField, Notice, Screen, toast, useSchemaForm } from '@/components/ui';
import { fonts } from '@/contexts/tokens';
import { useAccount } from '@/data';
import { useSubmit } from '@/features/errors';

export function JoinGroupScreen(): ReactNode {
  const { t } = useTranslation('groups');
  const account = useAccount();
  const goBack = useGoBack();
  const form = useSchemaForm(routes.joinGroup.body, { code: '' });

  const { submit: join } = useSubmit(form, {
    async send(body) {
      const group = await account.call('joinGroup', { body });
      await account.catchUp().catch(() => undefined);
      return group;
    },
    onDone({ name }) {
      toast.success(t('join.done', { name }));
      goBack();
    },
    fields: { codeNotFound: 'code' },
  });

  return (
    <Screen title={t('join.title')} width="form">
      <FormTextField
        control={form.control}
        name="code"
        label={t('join.code')}
        hint={t('join.hint')}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={join}
        style={{
          fontFamily: fonts.mono,
          fontSize: 28,
          letterSpacing: 4,
          textAlign: 'center',
          paddingVertical: 16,
        }}
      />
      <Notice tone="danger" message={form.formState.errors.root?.message} />
      <Button label={t('join.action')} busy={form.formState.isSubmitting} onPress={join} />
    </Screen>
  );
}
