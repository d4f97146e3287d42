import { useNavigation } from '@react-navigation/native';
import { routes } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/modals';
import { FormTextField, Notice, Row, RowGroup, Text, toast, useSchemaForm } from '@/components/ui';
import { useDevice, useMe } from '@/data';
import { useSubmit } from '@/features/errors';
import { describeGroup, useGroups } from '@/features/groups';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['settings', 'auth']);
  const device = useDevice();
  const { navigate } = useNavigation();
  const isTeacher = useMe()?.role === 'teacher';
  const taught = useGroups().filter(({ teaches }) => teaches);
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
      message={t(isTeacher ? 'deletion.teacherMessage' : 'deletion.message')}
      action={{ label: t('deletion.confirm'), onPress: submit, busy: isSubmitting }}
      mayClose={mayLeave}
      onClose={onClose}
    >
      {taught.length > 0 && (
        <>
          <RowGroup title={t('deletion.exportFirst')}>
            {taught.map((group) => (
              <Row
                key={group.id}
                icon="share-outline"
                label={group.name}
                detail={describeGroup(group)}
                disabled={isSubmitting}
                onPress={() => navigate('GradeExport', { groupId: group.id })}
              />
            ))}
          </RowGroup>
          <Text variant="caption" tone="muted">
            {t('deletion.exportHint')}
          </Text>
        </>
      )}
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
