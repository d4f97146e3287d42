import { materialDetails, type Material } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack, type ScreenProps } from '@/components/navigation';
import { Box, Button, EmptyState, Notice, Screen, toast, useSchemaForm } from '@/components/ui';
import { useOwnRecordsAreWhole, useMe } from '@/data';
import { Unfetched } from '@/features/errors';
import { DetailsFields } from './DetailsFields';
import { titleFrom } from './pdfChecks';
import { PdfField } from './PdfField';
import { PhotosButton } from './PhotosButton';
import type { ChosenPdf } from './sendPdf';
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
  const upload = usePdfUpload({
    multiple: true,
    guard: ({ chosen }) => ({ unsaved: isDirty || chosen }),
  });
  const several = upload.total > 1;
  const material = useNewMaterial();

  function suggestTitle(files: ChosenPdf[]): ChosenPdf[] {
    const [file] = files;
    // A title that came from a file's name is not dirty, so it follows the next file too.
    if (file && (files.length > 1 || !form.getFieldState('title').isDirty)) {
      form.resetField('title', { defaultValue: titleFrom(file.name) });
    }
    return files;
  }

  function onSent({ title }: Material, finished: boolean): void {
    const count = upload.total;
    toast.success(
      finished && several ? t('upload.doneSeveral', { count }) : t('upload.done', { title }),
    );
    if (finished) goBack();
  }
  const submit = form.handleSubmit((details) =>
    upload.send(
      (sending) =>
        material.upload(
          sending,
          several ? { ...details, title: titleFrom(sending.file.name) } : details,
        ),
      onSent,
    ),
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
            <UploadProgress {...upload} progress={upload.progress} onCancel={upload.cancel} />
          )}
        </>
      }
    >
      <Box className="gap-2">
        <PdfField {...upload} choose={() => upload.choose().then(suggestTitle)} />
        <PhotosButton
          disabled={upload.progress !== undefined}
          onMade={(pdf) => {
            upload.take(pdf);
            suggestTitle([pdf]);
          }}
        />
      </Box>
      <DetailsFields
        form={form}
        groups={groups}
        initialSuggestion={from?.subject}
        titleNote={several ? t('upload.severalHint') : undefined}
        locked={upload.progress !== undefined}
      />
    </Screen>
  );
}
