import type { Material } from '@textbook/contract';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, useAccount } from '@/data';
import { describeError } from '@/features/errors';
import { newId } from '@/platform/ids';
import { pickFile, type PickedFile } from '@/platform/pickFile';
import { refusalOf } from './pdfChecks';
import type { Sending } from './sendPdf';

type Chosen = Pick<Sending, 'file' | 'uploadId'>;

export interface PdfUpload {
  file: PickedFile | undefined;
  /** From 0 to 1 while sending. At 1 the server is checking the file. */
  progress: number | undefined;
  /** Why the last choice or attempt failed. */
  problem: string | undefined;
  /** Opens the picker. Gives the file, unless the user backed out or it was refused. */
  choose(): Promise<PickedFile | undefined>;
  /** Gives nothing after a failure or a cancel. The file stays chosen, to be sent again. */
  send(how: (sending: Sending) => Promise<Material>): Promise<Material | undefined>;
  cancel(): void;
}

/** One PDF, from the picker to the server. Unmounting cancels it. */
export function usePdfUpload(): PdfUpload {
  const { t } = useTranslation('library');
  const account = useAccount();
  const [file, setFile] = useState<PickedFile>();
  const [progress, setProgress] = useState<number>();
  const [problem, setProblem] = useState<string>();
  // Refs, so that `send` can follow `choose` without a render between them.
  const chosen = useRef<Chosen>(undefined);
  const running = useRef<AbortController>(undefined);

  useEffect(() => () => file?.release(), [file]);
  useEffect(() => () => running.current?.abort(), []);

  function select(picked: PickedFile | undefined, refusal?: string): PickedFile | undefined {
    chosen.current = picked && { file: picked, uploadId: newId() };
    setFile(picked);
    setProblem(refusal);
    return picked;
  }

  async function choose(): Promise<PickedFile | undefined> {
    const picked = await pickFile('application/pdf');
    if (!picked) return undefined;
    const refusal = await refusalOf(picked);
    if (!refusal) return select(picked);
    picked.release();
    return select(undefined, describeError(new ApiError(refusal)));
  }

  const send: PdfUpload['send'] = async (how) => {
    if (running.current) return undefined;
    if (!chosen.current) {
      setProblem(problem ?? t('upload.missing'));
      return undefined;
    }
    const { signal } = (running.current = new AbortController());
    const { size } = chosen.current.file;
    const onProgress = (bytes: number): void => {
      if (running.current?.signal === signal) setProgress(Math.min(1, bytes / size));
    };
    setProblem(undefined);
    setProgress(0);
    try {
      const material = await how({ ...chosen.current, account, signal, onProgress });
      return signal.aborted ? undefined : material;
    } catch (error) {
      if (!signal.aborted) setProblem(describeError(error));
      return undefined;
    } finally {
      if (!signal.aborted) stop();
    }
  };

  function stop(): void {
    running.current?.abort();
    running.current = undefined;
    setProgress(undefined);
  }

  return {
    file,
    progress,
    problem,
    choose: () => choose().catch(() => select(undefined, t('upload.unreadable'))),
    send,
    cancel: stop,
  };
}
