import { routes } from '@textbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/components/navigation';
import {
  Button,
  FormTextField,
  IconButton,
  Notice,
  ScreenFrame,
  Text,
  useSchemaForm,
} from '@/components/ui';
import { useDevice, useSignInEnded } from '@/data';
import { useSubmit } from '@/features/errors';
import { InvitationNotice } from '@/features/invitation';
import { confirmPlainHttp } from './confirmPlainHttp';
import { emailInput } from './emailInput';
import { ForgotPassword } from './ForgotPassword';
import { Logo } from './Logo';
import { ServerButton } from './ServerButton';
import { StaySignedInSwitch } from './staySignedIn';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const form = useSchemaForm(routes.signIn.body, { email: '', password: '' });
  const { control, formState } = form;
  const device = useDevice();
  const [stay, setStay] = useState(false);
  const { submit } = useSubmit(form, {
    async send(body) {
      if (await confirmPlainHttp(device)) await device.signIn(body, { stay });
    },
  });
  const ended = useSignInEnded();

  const header = (
    <View className="items-end pt-5">
      <IconButton
        variant="primary"
        icon="help"
        label={t('common:help')}
        onPress={() => navigation.navigate('Help')}
      />
    </View>
  );

  return (
    <ScreenFrame header={header} width="form">
      <View className="grow justify-center gap-4">
        <View className="mb-3 items-center gap-2">
          <Logo />
          <Text role="heading" variant="display" className="mt-2">
            {t('common:appName')}
          </Text>
          <Text tone="muted" className="max-w-[280px] text-center">
            {t('tagline')}
          </Text>
        </View>
        <InvitationNotice onSignUp={() => navigation.navigate('SignUp')} />
        {ended && <Notice message={t(ended)} />}
        <FormTextField
          {...emailInput}
          control={control}
          name="email"
          label={t('email')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          secureTextEntry
          control={control}
          name="password"
          label={t('password')}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        <ForgotPassword
          onContact={() => navigation.navigate('Support', { email: form.getValues('email') })}
        />
        <StaySignedInSwitch value={stay} onChange={setStay} />
        <Notice tone="danger" message={formState.errors.root?.message} />
        <View className="mt-1 gap-2">
          <Button label={t('signIn')} busy={formState.isSubmitting} onPress={submit} />
          <Button
            variant="secondary"
            label={t('createAccount')}
            onPress={() => navigation.navigate('SignUp')}
          />
        </View>
      </View>
      <ServerButton />
    </ScreenFrame>
  );
}
