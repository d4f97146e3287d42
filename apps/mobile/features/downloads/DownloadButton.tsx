import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Icon, ProgressRing, Text, Touchable, type IconName } from '@/components/ui';
import type { DownloadState } from './copies';
import type { Download } from './useDownload';
import { toneOf } from './useDownloadStatus';

const icons: Record<DownloadState, IconName> = {
  none: 'arrow-down',
  downloading: 'stop',
  downloaded: 'checkmark',
  stale: 'arrow-down',
  error: 'refresh',
};

const actions = { none: 'start', downloading: 'cancel', stale: 'update', error: 'retry' } as const;

/** A ring that fills as a book downloads. Pressing it downloads, cancels, updates or retries. */
export function DownloadButton({
  download,
  size,
}: {
  download: Download;
  size: number;
}): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const { state, progress, details, copy } = download;
  if (!details) return null;

  const tone = state === 'none' ? 'accent' : toneOf(download);
  const filled = copy && state !== 'downloading' ? 1 : progress;
  // The status line beside it says the same in words.
  const ring = (
    <Box aria-hidden>
      <ProgressRing value={filled} label={details.title} size={size} tone={tone}>
        <Icon
          name={icons[state]}
          size={size * (state === 'downloading' ? 0.3 : 0.46)}
          tone={tone}
        />
      </ProgressRing>
    </Box>
  );
  if (state === 'downloaded') return <Box className="min-w-12 items-center">{ring}</Box>;

  return (
    <Touchable
      aria-label={t(`download.${actions[state]}`, { title: details.title })}
      className="min-h-12 min-w-12 items-center justify-center gap-0.5 rounded-xl py-1"
      onPress={state === 'downloading' ? download.cancel : download.start}
    >
      {ring}
      {(state === 'stale' || state === 'error') && (
        <Text variant="caption" weight="semibold" tone={tone} maxFontSizeMultiplier={1.2}>
          {t(state === 'stale' ? 'download.updateCaption' : 'common:retry')}
        </Text>
      )}
    </Touchable>
  );
}
