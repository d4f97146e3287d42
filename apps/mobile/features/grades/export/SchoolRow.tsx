import { maxLength, routes } from '@textbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui';
import { useAccount, useMe } from '@/data';
import { TextDialog } from '../TextDialog';

/** The school that heads the teacher's documents. Like an export, changing it works offline. */
export function SchoolRow(): ReactNode {
  const { t } = useTranslation('grades');
  const account = useAccount();
  const me = useMe();
  const [editing, setEditing] = useState(false);
  const save = (schoolName: string): Promise<unknown> =>
    account.outbox.add({
      id: 'schoolName',
      kind: 'edit',
      lane: 'me',
      route: 'updateProfile',
      body: { schoolName },
      preview: { users: [{ ...me, schoolName }] },
      fields: ['schoolName'],
    });
  return (
    <>
      <Row
        label={t('export.school')}
        detail={me.schoolName || t('export.noSchool')}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <TextDialog
          icon="school-outline"
          title={t('export.school')}
          message={t('export.schoolHint')}
          field={{
            label: t('export.schoolName'),
            limit: maxLength.schoolName,
            autoCapitalize: 'words',
          }}
          schema={routes.updateProfile.body.shape.schoolName.unwrap()}
          initial={me.schoolName ?? ''}
          draft="schoolName"
          onSave={save}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
