import type { Material } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/modals';
import { Notice, toast } from '@/components/ui';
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

  async function replace(): Promise<void> {
    if (!(await upload.send((sending) => replaceFile(sending, material.id)))) return;
    toast.success(t('replace.done'));
    onClose();
  }

  return (
    <Dialog
      icon="swap-horizontal"
      title={t('replace.title', { title: material.title })}
      message={t('replace.message')}
      action={{ label: t('replace.submit'), disabled: progress !== undefined, onPress: replace }}
      onClose={onClose}
    >
      <PdfField {...upload} />
      <Notice tone="danger" message={upload.problem} />
      {progress !== undefined && <UploadProgress progress={progress} />}
    </Dialog>
  );
}
