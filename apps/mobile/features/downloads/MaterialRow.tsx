import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable, useFormats } from '@/components/ui';
import { DownloadButton } from './DownloadButton';
import { useDownload } from './useDownload';
import { useDownloadStatus } from './useDownloadStatus';
import { useOpenOrDownload } from './useOpenOrDownload';

/** A material as a tile inside another card, such as a post. */
export function MaterialRow({ materialId }: { materialId: string }): ReactNode {
  const { t } = useTranslation('library');
  const formats = useFormats();
  const download = useDownload(materialId);
  const { label, tone, advice } = useDownloadStatus(download);
  const press = useOpenOrDownload(download);
  const { details } = download;

  return (
    <View className="flex-row items-center rounded-xl bg-field pr-1.5">
      <Touchable
        disabled={!details}
        className="min-h-[60px] flex-1 flex-row items-center gap-3 rounded-xl px-3 py-2"
        onPress={press}
      >
        <Icon name="document-text" size={24} tone={details ? 'accent' : 'muted'} />
        <View className="flex-1">
          <Text variant="label" weight="semibold" numberOfLines={2}>
            {details?.title ?? t('download.unavailable')}
          </Text>
          <Text variant="caption" tone={advice ? tone : 'muted'}>
            <Text>{label}</Text>
            {details && ` · ${advice ?? formats.bytes(details.sizeBytes)}`}
          </Text>
          {download.failure && download.copy && (
            <Text variant="caption" tone="muted">
              {t('advice.oldCopy')}
            </Text>
          )}
        </View>
      </Touchable>
      <DownloadButton download={download} size={36} />
    </View>
  );
}
