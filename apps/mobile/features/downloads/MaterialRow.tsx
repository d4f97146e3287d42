import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Icon, Tag, Text, Touchable, useFormats } from '@/components/ui';
import { useRecord } from '@/data';
import { CoverPicture } from './Cover';
import { downloadBytes } from './copies';
import { DownloadButton } from './DownloadButton';
import { useDownload } from './useDownload';
import { useDownloadStatus } from './useDownloadStatus';
import { useOpenOrDownload } from './useOpenOrDownload';

/** A material as a tile inside another card, such as a post. One made of photos shows its first. */
export function MaterialRow({ materialId }: { materialId: string }): ReactNode {
  const { t } = useTranslation('library');
  const formats = useFormats();
  const download = useDownload(materialId);
  const { label, tone, advice } = useDownloadStatus(download);
  const press = useOpenOrDownload(download);
  const { details } = download;

  const material = useRecord('materials', materialId);

  const row = (
    <Box className="flex-row items-center rounded-xl bg-field pr-1.5">
      <Touchable
        disabled={!details}
        className="min-h-[60px] flex-1 flex-row items-center gap-3 rounded-xl px-3 py-2"
        onPress={press}
      >
        <Icon
          name={material?.photos ? 'images' : 'document-text'}
          size={24}
          tone={details ? 'accent' : 'muted'}
        />
        <Box className="flex-1">
          <Text variant="label" weight="semibold" numberOfLines={2}>
            {details?.title ?? t('download.unavailable')}
          </Text>
          <Text variant="caption" tone={advice ? tone : 'muted'}>
            <Text>{label}</Text>
            {details && ` · ${advice ?? formats.bytes(downloadBytes(details))}`}
          </Text>
          {download.failure && download.copy && (
            <Text variant="caption" tone="muted">
              {t('advice.oldCopy')}
            </Text>
          )}
        </Box>
      </Touchable>
      <DownloadButton download={download} size={36} />
    </Box>
  );
  if (!material?.photos) return row;
  return (
    <Box className="w-full max-w-[520px] rounded-xl bg-field">
      {/* Only a larger target for the row below. */}
      <Touchable role={undefined} accessible={false} tabIndex={-1} onPress={press}>
        <CoverPicture materialId={materialId} label={material.title} />
        {material.pageCount > 1 && (
          <Box className="absolute bottom-2 right-2">
            <Tag tone="default" label={t('photos.more', { count: material.pageCount - 1 })} />
          </Box>
        )}
      </Touchable>
      {row}
    </Box>
  );
}
