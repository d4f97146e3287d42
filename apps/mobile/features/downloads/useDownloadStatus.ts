import { useTranslation } from 'react-i18next';
import { useFormats, type Tone } from '@/components/ui';
import { ApiError } from '@/data';
import { describeError } from '@/features/errors';
import type { DownloadState } from './copies';
import type { Download } from './useDownload';

interface DownloadStatus {
  label: string;
  tone: Tone;
  /** `40 pages · 1.2 MB` */
  size: string | undefined;
  /** What went wrong, or what to do about it. */
  advice: string | undefined;
}

export const stateTones: Record<DownloadState, Tone> = {
  none: 'muted',
  downloading: 'accent',
  downloaded: 'success',
  stale: 'caution',
  error: 'danger',
};

/** A download in words. */
export function useDownloadStatus(download: Download): DownloadStatus {
  const { t } = useTranslation('library');
  const formats = useFormats();
  const { state, progress, failure, details, shared } = download;
  const size =
    details && `${t('pages', { count: details.pageCount })} · ${formats.bytes(details.sizeBytes)}`;
  if (!shared) return { label: t('state.unshared'), tone: 'warning', size, advice: undefined };

  const percent = formats.percent(progress * 100, 0);
  const label = t(`state.${failure === 'noSpace' ? failure : state}`, { percent });
  const onDevice = failure === 'noSpace' || failure === 'noStorage' || failure === 'damaged';
  const advice =
    failure && (onDevice ? t(`advice.${failure}`) : describeError(new ApiError(failure)));
  return { label, tone: stateTones[state], size, advice };
}
