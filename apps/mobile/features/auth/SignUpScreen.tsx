import { maxLength, minLength, role, routes } from '@textbook/contract';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FormField,
  FormTextField,
  Notice,
  Screen,
  Segmented,
  useSchemaForm,
} from '@/components/ui';
import { hasCode, useDevice, type Device } from '@/data';
import { useSubmit } from '@/features/errors';
import { confirmPlainHttp } from './confirmPlainHttp';
import { emailInput } from './emailInput';
import { signUpOnce } from './signUpOnce';
import { StaySignedInSwitch } from './staySignedIn';

const blank = { role: 'student', displayName: '', email: '', password: '' } as const;

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const device = useDevice();
  const form = useSchemaForm(routes.signUp.body, blank);
  const { control, formState } = form;
  const teaching = useWatch({ control, name: 'role' }) === 'teacher';
  // A server that only this machine reaches needs no teacher code, so the form waits to be asked.
  const [codeAsked, setCodeAsked] = useState(false);
  const [stay, setStay] = useState(false);

  const signUp: Device['signUp'] = async (details) => {
    if (!(await confirmPlainHttp(device))) return;
    await signUpOnce(device, details, { stay }).catch((error: unknown) => {
      if (hasCode(error, 'teacherCodeRequired')) setCodeAsked(true);
      throw error;
    });
  };
  const { submit } = useSubmit(form, {
    send: signUp,
    fields: {
      emailTaken: 'email',
      teacherCodeRequired: 'teacherCode',
      teacherCodeWrong: 'teacherCode',
    },
  });
  const next = (name: 'email' | 'password') =>
    ({
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(name),
    }) as const;

  return (
    <Screen title={t('createAccount')} width="form">
      <FormField control={control} name="role">
        {(field) => (
          <Segmented
            label={t('role')}
            options={role.options.map((value) => ({ value, label: t(value) }))}
            {...field}
          />
        )}
      </FormField>
      <FormTextField
        {...next('email')}
        control={control}
        name="displayName"
        label={t('displayName')}
        hint={t(`displayNameHint.${teaching ? 'teacher' : 'student'}`)}
        limit={maxLength.displayName}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        {...emailInput}
        {...next('password')}
        control={control}
        name="email"
        label={t('email')}
      />
      <FormTextField
        secureTextEntry
        control={control}
        name="password"
        label={t('password')}
        hint={t('passwordHint', { limit: minLength.password })}
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      {teaching && codeAsked && (
        <FormTextField
          autoFocus
          control={control}
          name="teacherCode"
          label={t('teacherCode')}
          hint={t('teacherCodeHint')}
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={submit}
        />
      )}
      <StaySignedInSwitch value={stay} onChange={setStay} />
      <Notice tone="danger" message={formState.errors.root?.message} />
      <Button label={t('signUp')} busy={formState.isSubmitting} onPress={submit} />
    </Screen>
  );
}
