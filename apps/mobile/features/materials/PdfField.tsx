import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoundIcon, Text, Touchable, useFormats } from '@/components/ui';
import type { PdfUpload } from './usePdfUpload';

/** The chosen file, or the invitation to choose one. */
export function PdfField({ file, progress, choose }: PdfUpload): ReactNode {
  const { t } = useTranslation('library');
  const formats = useFormats();
  return (
    <Touchable
      disabled={progress !== undefined}
      className="flex-row items-center gap-3 rounded-2xl bg-field p-4"
      onPress={choose}
    >
      <RoundIcon name={file ? 'document-text' : 'cloud-upload'} size={48} />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {file?.name ?? t('upload.choose')}
        </Text>
        <Text variant="caption" tone="muted">
          {file ? `${formats.bytes(file.size)} · ${t('upload.chooseAnother')}` : t('upload.limit')}
        </Text>
      </View>
    </Touchable>
  );
}
