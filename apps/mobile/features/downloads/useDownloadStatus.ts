import { useTranslation } from 'react-i18next';
import { useFormats, type Tone } from '@/components/ui';
import { ApiError, useAccount } from '@/data';
import { describeError } from '@/features/errors';
import type { StorageError } from '@/platform/transfer';
import { downloadBytes, type DownloadFailure, type DownloadState } from './copies';
import type { Download } from './useDownload';

interface DownloadStatus {
  label: string;
  tone: Tone;
  /** `40 pages · 1.2 MB` */
  size: string | undefined;
  /** What went wrong, or what to do about it. */
  advice: string | undefined;
}

const stateTones: Record<DownloadState, Tone> = {
  none: 'muted',
  downloading: 'accent',
  downloaded: 'success',
  stale: 'caution',
  error: 'danger',
};

/** A pause is no alarm. Nor is a failed update, since the book still opens. */
export const toneOf = ({ state, copy, interruption }: Download): Tone =>
  interruption || (state === 'error' && copy) ? 'caution' : stateTones[state];

const isOnDevice = (failure: DownloadFailure): failure is StorageError['reason'] | 'damaged' =>
  ['noSpace', 'noStorage', 'diskFailed', 'damaged'].includes(failure);

/** A download in words. */
export function useDownloadStatus(download: Download): DownloadStatus {
  const { t } = useTranslation('library');
  const formats = useFormats();
  const { userId } = useAccount();
  const { state, progress, interruption, failure, details, copy, shared } = download;
  const size =
    details &&
    `${t('pages', { count: details.pageCount })} · ${formats.bytes(downloadBytes(details))}`;
  if (!shared) {
    const label = t(copy?.ownerId === userId ? 'state.deleted' : 'state.unshared');
    return { label, tone: 'warning', size, advice: undefined };
  }

  const percent = formats.percent(progress * 100, 0);
  const tone = toneOf(download);
  if (interruption) {
    const advice = t(interruption === 'noConnection' ? 'advice.offline' : 'advice.busy');
    return { label: t('state.paused', { percent }), tone, size, advice };
  }
  if (!failure) return { label: t(`state.${state}`, { percent }), tone, size, advice: undefined };

  const failed = copy ? 'updateFailed' : 'error';
  const label = t(`state.${failure === 'noSpace' ? failure : failed}`);
  const advice = isOnDevice(failure)
    ? t(`advice.${failure}`)
    : describeError(new ApiError(failure));
  return { label, tone, size, advice };
}
