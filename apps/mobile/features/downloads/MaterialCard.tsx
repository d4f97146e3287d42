import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  Box,
  IconButton,
  ListCard,
  ProgressRing,
  Text,
  useFormats,
  useTextScale,
} from '@/components/ui';
import { Cover } from './Cover';
import { DownloadButton } from './DownloadButton';
import { useReading } from './reading';
import { useDownload, type Download } from './useDownload';
import { useDownloadStatus } from './useDownloadStatus';
import { useOpenOrDownload } from './useOpenOrDownload';

interface Props {
  materialId: string;
  onMenu: (download: Download) => void;
}

/** In a narrower window, or with larger text, the title needs the cover's room. */
const MIN_WIDTH_FOR_COVER = 320;
const RING_SIZE = 48;

/** A material as a card of a list. */
export function MaterialCard({ materialId, onMenu }: Props): ReactNode {
  const { t } = useTranslation('library');
  const download = useDownload(materialId);
  const { label, tone, size, advice } = useDownloadStatus(download);
  const press = useOpenOrDownload(download);
  const title = download.details?.title ?? '';
  const reading = useReading(download.state === 'downloaded' ? download.copy : undefined);
  const formats = useFormats();
  const roomy = useWindowDimensions().width / useTextScale() > MIN_WIDTH_FOR_COVER;

  return (
    <ListCard
      book
      title={title}
      status={label}
      statusTone={tone}
      detail={size}
      leading={roomy && <Cover materialId={materialId} width={48} />}
      onPress={press}
      onLongPress={() => onMenu(download)}
      action={
        <Box className="flex-row items-center pl-2">
          {reading ? (
            <ProgressRing
              value={reading.progress}
              label={t('reading.progress', { title })}
              size={RING_SIZE}
              tone="success"
            >
              {formats.percent(reading.progress * 100, 0)}
            </ProgressRing>
          ) : (
            <DownloadButton download={download} size={RING_SIZE} />
          )}
          <IconButton
            variant="plain"
            icon="ellipsis-vertical"
            label={t('moreFor', { title })}
            onPress={() => onMenu(download)}
          />
        </Box>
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
