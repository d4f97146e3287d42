import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, RoundIcon, Text, Touchable, useFormats } from '@/components/ui';
import type { PdfUpload } from './usePdfUpload';

/** The chosen files, or the invitation to choose one. */
export function PdfField({ files, multiple, reading, progress, choose }: PdfUpload): ReactNode {
  const { t } = useTranslation('library');
  const formats = useFormats();
  const [file] = files;
  const size = formats.bytes(files.reduce((sum, one) => sum + one.size, 0));
  const hint = file
    ? `${size} · ${t('upload.chooseAnother')}`
    : t(multiple ? 'upload.limitEach' : 'upload.limit');
  return (
    <Touchable
      disabled={reading || progress !== undefined}
      className="flex-row items-center gap-3 rounded-2xl bg-field p-4"
      onPress={choose}
    >
      <RoundIcon name={file ? 'document-text' : 'cloud-upload'} size={48} />
      <Box className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {files.length > 1
            ? t('upload.several', { count: files.length })
            : (file?.name ?? t('upload.choose'))}
        </Text>
        {files.length > 1 && (
          <Text variant="caption" numberOfLines={4}>
            {files.map(({ name }) => name).join(', ')}
          </Text>
        )}
        <Text variant="caption" tone="muted">
          {reading ? t('upload.checking') : hint}
        </Text>
      </Box>
    </Touchable>
  );
}
