import type { Material } from '@textbook/contract';
import { useOwnRecordsAreWhole, useLocal, useRecord } from '@/data';
import { useOfferToStaySignedIn } from '@/features/auth';
import {
  attempts,
  copies,
  stateOf,
  type BookCopy,
  type DownloadFailure,
  type DownloadState,
} from './copies';
import { useDownloads } from './downloads';

export interface Download {
  state: DownloadState;
  /** From 0 to 1, while downloading. */
  progress: number;
  /** Why a download is waiting. It keeps what it has, and goes on by itself. */
  interruption: DownloadFailure | undefined;
  failure: DownloadFailure | undefined;
  /** From the material, or else from the copy. With neither there is nothing to show or do. */
  details: Pick<Material, 'title' | 'pageCount' | 'sizeBytes' | 'packs'> | undefined;
  /** Whenever there is one it can be read, also while its update is downloading or has failed. */
  copy: BookCopy | undefined;
  /** False once it can no longer be downloaded. */
  shared: boolean;
  /** Downloads, updates or retries. */
  start(): void;
  cancel(): void;
}

export function useDownload(materialId: string): Download {
  const downloads = useDownloads();
  const offerToStaySignedIn = useOfferToStaySignedIn();
  const material = useRecord('materials', materialId);
  const copy = useLocal(copies, materialId);
  const attempt = useLocal(attempts, materialId);
  // Until the first fetch after signing in is whole, a missing material says nothing.
  const knowsAll = useOwnRecordsAreWhole();
  const state = stateOf(material, copy, attempt);
  return {
    state,
    progress: attempt && !attempt.failure ? attempt.progress : 0,
    interruption: attempt && !attempt.failure ? attempt.interruption : undefined,
    failure: state === 'error' ? attempt?.failure : undefined,
    details: material ?? copy,
    copy,
    shared: material !== undefined || !knowsAll,
    start() {
      void downloads.start(materialId);
      void offerToStaySignedIn();
    },
    cancel: () => downloads.cancel(materialId),
  };
}
