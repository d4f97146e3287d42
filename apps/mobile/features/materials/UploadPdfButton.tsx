import type { Material } from '@textbook/contract';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Button, Notice } from '@/components/ui';
import { titleFrom } from './pdfChecks';
import { PhotosButton } from './PhotosButton';
import { UploadProgress } from './UploadProgress';
import { useNewMaterial } from './useNewMaterial';
import { usePdfUpload } from './usePdfUpload';

interface Props {
  /** Must not be empty. */
  subject: string;
  onUploaded: (material: Material) => void;
  onBusyChange?: (busy: boolean) => void;
}

/** Uploads PDFs or photos at once under their files' names, private until a post attaches them. */
export function UploadPdfButton({ subject, onUploaded, onBusyChange }: Props): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const upload = usePdfUpload({
    multiple: true,
    guard: ({ sending, photos }) => ({
      unsaved: sending || photos,
      question: {
        title: t('upload.stopTitle'),
        message: t('upload.stopMessage'),
        confirmLabel: t('upload.stop'),
        cancelLabel: t('upload.keep'),
        destructive: true,
      },
    }),
  });
  const material = useNewMaterial();
  const [uploaded, setUploaded] = useState<Material>();
  const busy = upload.progress !== undefined;

  // An upload is long, so it ends in the callbacks of a much later render.
  const reportBusy = useEffectEvent((now: boolean) => onBusyChange?.(now));
  const reportUploaded = useEffectEvent(onUploaded);
  useEffect(() => void reportBusy(busy), [busy]);
  useEffect(() => void (uploaded && reportUploaded(uploaded)), [uploaded]);

  const send = (): Promise<void> =>
    upload.send(
      (sending) =>
        material.upload(sending, { title: titleFrom(sending.file.name), subject, groupIds: [] }),
      setUploaded,
    );

  if (upload.progress !== undefined) {
    return <UploadProgress {...upload} progress={upload.progress} onCancel={upload.cancel} />;
  }
  return (
    <Box className="gap-2">
      <Notice
        tone={upload.problem ? 'danger' : 'muted'}
        message={upload.problem ?? (upload.files[0]?.photos ? t('photos.notSent') : undefined)}
        action={upload.files.length > 0 ? { label: t('common:retry'), onPress: send } : undefined}
      />
      <Box className="flex-row flex-wrap gap-2">
        <Button
          className="grow"
          compact
          variant="secondary"
          icon="cloud-upload-outline"
          label={t('upload.attach')}
          busy={upload.reading}
          onPress={async () => (await upload.choose()).length > 0 && send()}
        />
        <PhotosButton
          onMade={(pdf) => {
            upload.take(pdf);
            void send();
          }}
        />
      </Box>
    </Box>
  );
}
