import { materialDetails, type Material } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack, type ScreenProps } from '@/components/navigation';
import { Button, EmptyState, Notice, Screen, toast, useSchemaForm } from '@/components/ui';
import { useOwnRecordsAreWhole, useMe } from '@/data';
import { Unfetched } from '@/features/errors';
import { DetailsFields } from './DetailsFields';
import { titleFrom } from './pdfChecks';
import { PdfField } from './PdfField';
import { UploadProgress } from './UploadProgress';
import { useNewMaterial } from './useNewMaterial';
import { usePdfUpload } from './usePdfUpload';
import { useTargetGroups } from './useTargetGroups';

export function UploadScreen({ route }: ScreenProps<'UploadMaterial'>): ReactNode {
  const { t } = useTranslation(['library', 'errors']);
  const teaches = useMe().role === 'teacher';
  // A link can open this screen before the groups have arrived.
  const loading = !useOwnRecordsAreWhole();
  if (teaches && !loading) return <UploadForm groupId={route.params?.groupId} />;
  return (
    <Screen title={t('upload.title')}>
      {teaches ? (
        <Unfetched />
      ) : (
        <EmptyState icon="lock-closed" tone="muted" title={t('errors:api.forbidden')} />
      )}
    </Screen>
  );
}

function UploadForm({ groupId }: { groupId: string | undefined }): ReactNode {
  const { t } = useTranslation('library');
  const goBack = useGoBack();
  const groups = useTargetGroups();
  const from = groups.find(({ id }) => id === groupId);
  const form = useSchemaForm(materialDetails, {
    title: '',
    subject: from?.subject ?? '',
    groupIds: from ? [from.id] : [],
  });
  const { isDirty } = form.formState;
  const upload = usePdfUpload(({ chosen }) => ({ unsaved: isDirty || chosen }));
  const material = useNewMaterial();

  async function choose(): ReturnType<typeof upload.choose> {
    const file = await upload.choose();
    // A title that came from a file's name is not dirty, so it follows the next file too.
    if (file && !form.getFieldState('title').isDirty) {
      form.resetField('title', { defaultValue: titleFrom(file.name) });
    }
    return file;
  }

  function finish({ title }: Material): void {
    toast.success(t('upload.done', { title }));
    goBack();
  }
  const submit = form.handleSubmit((details) =>
    upload.send((sending) => material.upload(sending, details), finish),
  );
  const arrived = upload.progress === undefined ? material.arrived : undefined;

  return (
    <Screen
      title={t('upload.title')}
      width="form"
      footer={
        <>
          <Notice tone="danger" message={upload.problem} />
          <Notice message={arrived && t('upload.arrived', { title: arrived.title })} />
          {upload.progress === undefined ? (
            <Button icon="cloud-upload" label={t('upload.submit')} onPress={submit} />
          ) : (
            <UploadProgress progress={upload.progress} onCancel={upload.cancel} />
          )}
        </>
      }
    >
      <PdfField {...upload} choose={choose} />
      <DetailsFields
        form={form}
        groups={groups}
        initialSuggestion={from?.subject}
        locked={upload.progress !== undefined}
      />
    </Screen>
  );
}
