import { materialDetails } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '@/components/modals';
import { useGoBack, type ScreenProps } from '@/components/navigation';
import { Button, EmptyState, Notice, Screen, toast, useSchemaForm } from '@/components/ui';
import { useOwnRecordsAreWhole, useMe } from '@/data';
import { Unfetched } from '@/features/errors';
import { DetailsFields } from './DetailsFields';
import { titleFrom } from './pdfChecks';
import { PdfField } from './PdfField';
import { uploadMaterial } from './sendPdf';
import { UploadProgress } from './UploadProgress';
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
  const upload = usePdfUpload();
  const allowLeaving = useDiscardGuard(form.formState.isDirty || upload.file !== undefined);

  async function choose(): ReturnType<typeof upload.choose> {
    const file = await upload.choose();
    // A title that came from a file's name is not dirty, so it follows the next file too.
    if (file && !form.getFieldState('title').isDirty) {
      form.resetField('title', { defaultValue: titleFrom(file.name) });
    }
    return file;
  }

  const submit = form.handleSubmit(async (details) => {
    const material = await upload.send((sending) => uploadMaterial(sending, details));
    if (!material) return;
    toast.success(t('upload.done', { title: material.title }));
    allowLeaving();
    goBack();
  });

  return (
    <Screen
      title={t('upload.title')}
      width="form"
      footer={
        <>
          <Notice tone="danger" message={upload.problem} />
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
