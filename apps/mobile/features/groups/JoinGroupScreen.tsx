import { useNavigation } from '@react-navigation/native';
import { routes } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack, type ScreenProps } from '@/components/navigation';
import { Button, FormTextField, Notice, Screen, toast, useSchemaForm } from '@/components/ui';
import { fonts } from '@/contexts/tokens';
import { useAccount } from '@/data';
import { useSubmit } from '@/features/errors';

export function JoinGroupScreen({ route }: ScreenProps<'JoinGroup'>): ReactNode {
  const linked = route.params?.code;
  return <JoinForm key={linked} linked={linked} />;
}

function JoinForm({ linked }: { linked: string | undefined }): ReactNode {
  const { t } = useTranslation('groups');
  const account = useAccount();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const form = useSchemaForm(routes.joinGroup.body, { code: linked ?? '' });

  const { submit: join } = useSubmit(form, {
    async send(body) {
      const group = await account.call('joinGroup', { body });
      await account.catchUp().catch(() => undefined);
      return group;
    },
    onDone({ name }) {
      toast.success(t('join.done', { name }));
      if (linked) navigation.navigate('Tabs', { screen: 'Groups' }, { pop: true });
      else goBack();
    },
    fields: { codeNotFound: 'code', groupClosed: 'code' },
  });

  return (
    <Screen title={t('join.title')} width="form">
      <FormTextField
        control={form.control}
        name="code"
        label={t('join.code')}
        hint={t(linked ? 'join.linked' : 'join.hint')}
        autoFocus={!linked}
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
