import type { Material } from '@textbook/contract';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, useAccount } from '@/data';
import { describeError, useRequest, type RequestOptions } from '@/features/errors';
import { pickFile, type PickedFile } from '@/platform/pickFile';
import { refusalOf } from './pdfChecks';
import type { Sending } from './sendPdf';

export interface PdfUpload {
  file: PickedFile | undefined;
  /** From 0 to 1 while sending. At 1 the server is checking the file, and it cannot be stopped. */
  progress: number | undefined;
  /** Why the last choice or attempt failed. */
  problem: string | undefined;
  /** Opens the picker. Gives the file, unless the user backed out or it was refused. */
  choose(): Promise<PickedFile | undefined>;
  /** After a failure or a cancel the file stays chosen, to be sent again. */
  send(
    how: (sending: Sending) => Promise<Material>,
    onDone: (material: Material) => void,
  ): Promise<void>;
  cancel(): void;
  mayLeave(): Promise<boolean>;
}

/** One PDF, from the picker to the server. `guard` says what leaving would lose. */
export function usePdfUpload(
  guard?: (state: { chosen: boolean; sending: boolean }) => RequestOptions,
): PdfUpload {
  const { t } = useTranslation('library');
  const account = useAccount();
  const [file, setFile] = useState<PickedFile>();
  const [share, setShare] = useState<number>();
  const [problem, setProblem] = useState<string>();
  // A ref too, so that `send` can follow `choose` without a render between them.
  const chosen = useRef<PickedFile>(undefined);
  const { phase, run, stop, mayLeave } = useRequest({
    ...guard?.({ chosen: file !== undefined, sending: share !== undefined }),
    stoppable: true,
  });
  if (phase === 'idle' && share !== undefined) setShare(undefined);

  useEffect(() => () => file?.release(), [file]);

  function select(picked: PickedFile | undefined, refusal?: string): PickedFile | undefined {
    chosen.current = picked;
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

  const send: PdfUpload['send'] = async (how, onDone) => {
    const picked = chosen.current;
    if (!picked) return setProblem(problem ?? t('upload.missing'));
    await run(async (attempt) => {
      const onProgress = (bytes: number): void => {
        if (!attempt.signal.aborted) setShare(Math.min(1, bytes / picked.size));
      };
      setProblem(undefined);
      setShare(0);
      // A small request finds a stale token, a dead connection or an earlier attempt before 200 MB does.
      await account.catchUp();
      if (attempt.signal.aborted) throw new ApiError('noConnection');
      return how({ ...attempt, account, file: picked, onProgress });
    }, onDone).catch((error: unknown) => setProblem(describeError(error)));
  };

  return {
    file,
    progress: phase === 'committed' ? 1 : share,
    problem,
    choose: () => choose().catch(() => select(undefined, t('upload.unreadable'))),
    send,
    cancel: stop,
    mayLeave,
  };
}
