import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, ListCard, Text } from '@/components/ui';
import { DownloadButton } from './DownloadButton';
import { useDownload, type Download } from './useDownload';
import { useDownloadStatus } from './useDownloadStatus';
import { useOpenOrDownload } from './useOpenOrDownload';

interface Props {
  materialId: string;
  onMenu: (download: Download) => void;
}

/** A material as a card of a list. */
export function MaterialCard({ materialId, onMenu }: Props): ReactNode {
  const { t } = useTranslation('library');
  const download = useDownload(materialId);
  const { label, tone, size, advice } = useDownloadStatus(download);
  const press = useOpenOrDownload(download);
  const title = download.details?.title ?? '';

  return (
    <ListCard
      book
      title={title}
      status={label}
      statusTone={tone}
      detail={size}
      onPress={press}
      onLongPress={() => onMenu(download)}
      action={
        <View className="flex-row items-center pl-2">
          <DownloadButton download={download} size={44} />
          <IconButton
            variant="plain"
            icon="ellipsis-vertical"
            label={t('moreFor', { title })}
            onPress={() => onMenu(download)}
          />
        </View>
      }
    >
      {download.shared && download.copy?.processing === 'pending' && (
        <Text variant="caption" tone="muted">
          {t('searchPending')}
        </Text>
      )}
      {advice ? (
        <Text aria-live="polite" variant="caption" tone={tone}>
          {advice}
        </Text>
      ) : null}
      {download.failure && download.copy && (
        <Text variant="caption" tone="muted">
          {t('advice.oldCopy')}
        </Text>
      )}
    </ListCard>
  );
}
