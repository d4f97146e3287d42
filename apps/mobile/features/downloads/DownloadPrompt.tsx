import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Button, EmptyState, Notice, ProgressRing, useFormats } from '@/components/ui';
import { AfterFirstFetch } from '@/features/errors';
import { useDownload } from './useDownload';
import { useDownloadStatus } from './useDownloadStatus';

/** Stands in for a book that is not on the device, or whose copy will not open. */
export function DownloadPrompt({ materialId }: { materialId: string }): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const formats = useFormats();
  const download = useDownload(materialId);
  const { label, size, advice } = useDownloadStatus(download);
  const { state, progress, details, copy, shared } = download;

  if (!shared) {
    return <EmptyState icon="cloud-offline" tone="muted" title={label} message={t('prompt.ask')} />;
  }
  if (!details) return <AfterFirstFetch of="own">{null}</AfterFirstFetch>;
  return (
    <EmptyState
      icon="cloud-download"
      title={details.title}
      message={copy ? t('prompt.damaged') : t('prompt.missing', { size })}
    >
      <Notice tone={state === 'error' ? 'danger' : 'warning'} title={label} message={advice} />
      {state === 'downloading' ? (
        <>
          <Box className="items-center pb-2">
            <ProgressRing value={progress} label={label} size={72}>
              {formats.percent(progress * 100, 0)}
            </ProgressRing>
          </Box>
          <Button variant="secondary" label={t('common:cancel')} onPress={download.cancel} />
        </>
      ) : (
        <Button
          label={t(state === 'error' ? 'common:retry' : 'prompt.download')}
          onPress={download.start}
        />
      )}
    </EmptyState>
  );
}
