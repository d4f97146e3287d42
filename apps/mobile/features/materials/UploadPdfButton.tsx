import type { Material } from '@textbook/contract';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice } from '@/components/ui';
import { titleFrom } from './pdfChecks';
import { UploadProgress } from './UploadProgress';
import { useNewMaterial } from './useNewMaterial';
import { usePdfUpload } from './usePdfUpload';

interface Props {
  /** Must not be empty. */
  subject: string;
  onUploaded: (material: Material) => void;
  onBusyChange?: (busy: boolean) => void;
}

/** Picks a PDF and uploads it at once under its file's name, private until a post attaches it. */
export function UploadPdfButton({ subject, onUploaded, onBusyChange }: Props): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const upload = usePdfUpload(({ sending }) => ({
    unsaved: sending,
    question: {
      title: t('upload.stopTitle'),
      message: t('upload.stopMessage'),
      confirmLabel: t('upload.stop'),
      cancelLabel: t('upload.keep'),
      destructive: true,
    },
  }));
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
    return <UploadProgress progress={upload.progress} onCancel={upload.cancel} />;
  }
  return (
    <View className="gap-2">
      <Notice
        tone="danger"
        message={upload.problem}
        action={upload.file && { label: t('common:retry'), onPress: send }}
      />
      <Button
        compact
        variant="secondary"
        icon="cloud-upload-outline"
        label={t('upload.attach')}
        onPress={async () => (await upload.choose()) && send()}
      />
    </View>
  );
}
