import type { Material } from '@textbook/contract';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, discardQuestion } from '@/components/modals';
import { ApiError, useAccount, type FailureCode } from '@/data';
import { describeError, useRequest, type RequestOptions } from '@/features/errors';
import { pickFiles } from '@/platform/pickFile';
import { refusalOf } from './pdfChecks';
import type { ChosenPdf, Sending } from './sendPdf';

/** These are faults of one file, and no reason to hold back the others. */
const FILE_FAULTS: FailureCode[] = [
  'notPdf',
  'fileTooLarge',
  'pdfDamaged',
  'pdfLocked',
  'pdfPortfolio',
  'tooManyPages',
];

export interface PdfUpload {
  /** Those that are still to be sent. */
  files: ChosenPdf[];
  /** How many were chosen together. */
  total: number;
  multiple: boolean;
  /** Between the picker and the end of the checks, which on Android wait for a copy. */
  reading: boolean;
  /** Of the first file, from 0 to 1. At 1 the server is checking it, and it cannot be stopped. */
  progress: number | undefined;
  /** Why the last choice or attempt failed. Of several files, it names each that did. */
  problem: string | undefined;
  /** Opens the picker. Gives the files that were not refused. */
  choose(): Promise<ChosenPdf[]>;
  /** In place of the picker. Photos that are still to be sent stay, since they may be nowhere else. */
  take(file: ChosenPdf): void;
  /**
   * Sends them one by one. After a failure or a cancel the rest stay chosen, to be sent again.
   * `finished` says that this was the last, and that nothing is left to report.
   */
  send(
    how: (sending: Sending) => Promise<Material>,
    onSent: (material: Material, finished: boolean) => void,
  ): Promise<void>;
  cancel(): void;
  mayLeave(): Promise<boolean>;
}

interface Options {
  multiple?: boolean;
  /** Says what leaving would lose. */
  guard?: (state: { chosen: boolean; photos: boolean; sending: boolean }) => RequestOptions;
}

interface Choice {
  files: ChosenPdf[];
  total: number;
  /** Why each of those that were dropped was. */
  refusals: string[];
}

const NO_CHOICE: Choice = { files: [], total: 0, refusals: [] };

/** PDFs, from the picker to the server. */
export function usePdfUpload({ multiple = false, guard }: Options = {}): PdfUpload {
  const { t } = useTranslation('library');
  const account = useAccount();
  const [shown, show] = useState(NO_CHOICE);
  // A ref too, so that `send` can follow `choose` without a render between them.
  const choice = useRef(NO_CHOICE);
  const [share, setShare] = useState<number>();
  const [reading, setReading] = useState(false);
  const [failure, setFailure] = useState<string>();
  const { phase, run, stop, mayLeave } = useRequest({
    ...guard?.({
      chosen: shown.files.length > 0,
      photos: shown.files.some(({ photos }) => photos),
      sending: share !== undefined,
    }),
    stoppable: true,
  });
  if (phase === 'idle' && share !== undefined) setShare(undefined);

  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
      choice.current.files.forEach((file) => file.release());
    };
  }, []);

  function select(next: Choice): ChosenPdf[] {
    for (const file of choice.current.files) if (!next.files.includes(file)) file.release();
    show((choice.current = next));
    setFailure(undefined);
    return next.files;
  }

  const describeRefusal = ({ name }: ChosenPdf, problem: string, total: number): string =>
    total > 1 ? t('upload.fileProblem', { name, problem }) : problem;

  async function check(file: ChosenPdf): Promise<string | null> {
    try {
      const refusal = await refusalOf(file);
      return refusal && describeError(new ApiError(refusal));
    } catch {
      return t('upload.unreadable');
    }
  }

  /** Photos from the camera exist nowhere else. */
  async function mayReplaceChoice(): Promise<boolean> {
    if (!choice.current.files.some(({ photos }) => photos)) return true;
    return confirm({ ...discardQuestion(), message: t('photos.notSent') });
  }

  async function choose(): Promise<ChosenPdf[]> {
    if (!(await mayReplaceChoice())) return [];
    const picked = await pickFiles('application/pdf', { multiple });
    if (picked.length === 0) return [];
    const next: Choice = { files: [], total: picked.length, refusals: [] };
    setReading(true);
    for (const file of picked) {
      const problem = await check(file);
      if (problem) {
        next.refusals.push(describeRefusal(file, problem, next.total));
        file.release();
      } else next.files.push(file);
    }
    setReading(false);
    if (mounted.current) return select(next);
    next.files.forEach((file) => file.release());
    return [];
  }

  const send: PdfUpload['send'] = async (how, onSent) => {
    const { files, total, refusals } = choice.current;
    const [file, ...rest] = files;
    if (!file) return refusals.length > 0 ? undefined : setFailure(t('upload.missing'));
    try {
      await run(
        async (attempt) => {
          const onProgress = (bytes: number): void => {
            if (!attempt.signal.aborted) setShare(Math.min(1, bytes / file.size));
          };
          setFailure(undefined);
          setShare(0);
          // A small request finds a stale token, a dead connection or an earlier attempt before 200 MB does.
          await account.catchUp();
          if (attempt.signal.aborted) throw new ApiError('noConnection');
          return how({ ...attempt, account, file, onProgress });
        },
        (material) => {
          select({ files: rest, total, refusals });
          onSent(material, rest.length + refusals.length === 0);
        },
      );
    } catch (error) {
      const problem = describeError(error);
      const skip = total > 1 && error instanceof ApiError && FILE_FAULTS.includes(error.code);
      if (!skip) return setFailure(problem);
      select({
        files: rest,
        total,
        refusals: [...refusals, describeRefusal(file, problem, total)],
      });
    }
    if (rest.length > 0 && choice.current.files === rest) await send(how, onSent);
  };

  return {
    ...{ files: shown.files, total: shown.total, multiple, reading },
    progress: phase === 'committed' ? 1 : share,
    problem: [...shown.refusals, ...(failure ? [failure] : [])].join('\n') || undefined,
    choose: () =>
      choose().catch(() => select({ ...NO_CHOICE, refusals: [t('upload.unreadable')] })),
    take(file) {
      const files = [...choice.current.files.filter(({ photos }) => photos), file];
      select({ files, total: files.length, refusals: [] });
    },
    send,
    cancel: stop,
    mayLeave,
  };
}
