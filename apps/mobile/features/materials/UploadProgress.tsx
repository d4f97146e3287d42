import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, IconButton, ProgressRing, Spinner, Text, useFormats } from '@/components/ui';
import type { PdfUpload } from './usePdfUpload';

interface Props extends Pick<PdfUpload, 'files' | 'total'> {
  progress: number;
  onCancel?: () => void;
}

export function UploadProgress({ progress, files, total, onCancel }: Props): ReactNode {
  const { t } = useTranslation('library');
  const formats = useFormats();
  const sent = progress === 1;
  const percent = formats.percent(Math.floor(progress * 100), 0);
  const label = sent ? t('upload.checking') : t('upload.progress', { percent });
  return (
    <Box className="min-h-[52px] flex-row items-center gap-3">
      <ProgressRing value={progress} label={label} size={44}>
        {sent && <Spinner />}
      </ProgressRing>
      <Box className="flex-1">
        <Text weight="medium">{label}</Text>
        {total > 1 && files[0] && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {`${t('upload.position', { number: total - files.length + 1, total })} · ${files[0].name}`}
          </Text>
        )}
      </Box>
      {/* Once the server has the whole file, stopping would no longer take it back. */}
      {onCancel && (
        <IconButton icon="close" label={t('upload.cancel')} disabled={sent} onPress={onCancel} />
      )}
    </Box>
  );
}
