import type { Material } from '@textbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/modals';
import { Notice, toast } from '@/components/ui';
import { useRecord } from '@/data';
import { PdfField } from './PdfField';
import { replaceFile } from './sendPdf';
import { UploadProgress } from './UploadProgress';
import { usePdfUpload } from './usePdfUpload';

interface Props {
  material: Material;
  onClose: () => void;
}

export function ReplaceDialog({ material, onClose }: Props): ReactNode {
  const { t } = useTranslation('library');
  const upload = usePdfUpload();
  const { progress } = upload;

  function finish(): void {
    toast.success(t('replace.done'));
    onClose();
  }
  const replace = (): Promise<void> =>
    upload.send((sending) => replaceFile(sending, material.id), finish);
  const version = useRecord('materials', material.id)?.version ?? material.version;
  const [openedVersion] = useState(version);
  const arrived = upload.problem !== undefined && version > openedVersion;

  return (
    <Dialog
      icon="swap-horizontal"
      title={t('replace.title', { title: material.title })}
      message={t('replace.message')}
      action={{
        label: t('replace.submit'),
        busy: progress !== undefined,
        onPress: replace,
      }}
      stoppable={progress !== 1}
      mayClose={upload.mayLeave}
      onClose={onClose}
    >
      <PdfField {...upload} />
      <Notice tone="danger" message={upload.problem} />
      <Notice message={arrived ? t('replace.arrived') : undefined} />
      {progress !== undefined && <UploadProgress {...upload} progress={progress} />}
    </Dialog>
  );
}
