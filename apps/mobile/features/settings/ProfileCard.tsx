import { maxLength, routes } from '@textbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/modals';
import {
  Avatar,
  Box,
  Card,
  FormTextField,
  IconButton,
  Notice,
  Text,
  useSchemaForm,
} from '@/components/ui';
import { useMe, usePatch } from '@/data';
import { useSubmit } from '@/features/errors';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation(['settings', 'auth']);
  const me = useMe();
  const [editing, setEditing] = useState(false);
  return (
    <Card className="flex-row items-center">
      <Avatar name={me.displayName} size={56} />
      <Box className="flex-1">
        <Text variant="heading">{me.displayName}</Text>
        <Text variant="label" tone="accent">
          {t(`auth:${me.role}`)}
        </Text>
        <Text variant="caption" tone="muted">
          {me.email}
        </Text>
      </Box>
      <IconButton icon="pencil" label={t('editName')} onPress={() => setEditing(true)} />
      {editing && <NameDialog onClose={() => setEditing(false)} />}
    </Card>
  );
}

function NameDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const { displayName, role } = useMe();
  const form = useSchemaForm(routes.updateProfile.body, { displayName });
  const patch = usePatch('updateProfile', form.getValues());
  const { isSubmitting, errors } = form.formState;
  const { submit, mayLeave } = useSubmit(form, {
    draft: 'profile',
    unsaved: form.formState.isDirty,
    send: (values) => patch({}, values),
    onDone: onClose,
  });
  return (
    <Dialog
      icon="person"
      title={t('editName')}
      action={{ label: t('common:save'), onPress: submit, busy: isSubmitting }}
      mayClose={mayLeave}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="displayName"
        label={t('auth:displayName')}
        hint={t(`auth:displayNameHint.${role}`)}
        limit={maxLength.displayName}
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <Notice tone="danger" message={errors.root?.message} />
    </Dialog>
  );
}
