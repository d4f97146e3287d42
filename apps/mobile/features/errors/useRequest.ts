import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { discardQuestion, useLeaveGuard, type Obstacle, type Question } from '@/components/modals';
import { toast } from '@/components/ui';
import { hasCode, useSignedInAccount } from '@/data';

export interface RequestOptions {
  /** Whether leaving would lose input, and so asks first. */
  unsaved?: boolean;
  /** That input is in a draft, and so outlasts a restart. */
  drafted?: boolean;
  /** In place of the usual question. */
  question?: Question;
  onDiscard?: () => unknown;
  /** It can be stopped, until it calls `commit`. Otherwise the server may have it from the start. */
  stoppable?: boolean;
}

export interface Attempt {
  signal: AbortSignal;
  /** Call it once stopping would no longer take the request back. */
  commit(): void;
}

export interface Request {
  phase: 'idle' | 'stoppable' | 'committed';
  /**
   * Runs `send`, unless it is running already, and rejects as that does. `onDone` is free to leave
   * the screen. Nothing more is heard of an attempt that was stopped.
   */
  run<Result>(
    send: (attempt: Attempt) => Promise<Result>,
    onDone?: (result: Result) => void,
  ): Promise<void>;
  stop(): void;
  /** For a dialog's `mayClose`. Navigation is guarded without it. */
  mayLeave(): Promise<boolean>;
}

/**
 * The one way to run a request from a form or dialog. Leaving stops it or, once it cannot be
 * stopped, is refused with the reason. Whoever leaves after a lost reply is told so.
 */
export function useRequest(options: RequestOptions = {}): Request {
  const { unsaved = false, onDiscard, stoppable = false } = options;
  const { t } = useTranslation();
  const account = useSignedInAccount();
  const [phase, setPhase] = useState<Request['phase']>('idle');
  const [unanswered, setUnanswered] = useState(false);
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  function stop(): void {
    running.current?.abort();
    running.current = undefined;
    setPhase('idle');
  }

  function obstacle(): Obstacle | undefined {
    if (phase === 'committed') return { blocked: true };
    if (!unsaved && !unanswered && phase === 'idle') return undefined;
    const doubt = t('request.unanswered');
    const question = { ...(options.question ?? discardQuestion()) };
    if (unanswered) question.message = doubt;
    return {
      question: unsaved ? question : undefined,
      // Nothing is kept for someone who is signed out.
      drafted: options.drafted && account !== null && phase === 'idle',
      onLeave() {
        if (unanswered && !unsaved) toast.info(doubt);
        return onDiscard?.();
      },
    };
  }
  const { mayLeave, release } = useLeaveGuard(obstacle());

  const run: Request['run'] = async (send, onDone) => {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    const isRunning = (): boolean => running.current?.signal === signal;
    const offline = account?.store.getState().sync.status === 'offline';
    let committed = false;
    function commit(): void {
      committed = true;
      if (isRunning()) setPhase('committed');
    }
    if (stoppable) setPhase('stoppable');
    else commit();

    try {
      const result = await send({ signal, commit });
      if (!isRunning()) return;
      setUnanswered(false);
      release();
      // A form can be taken away, as by the end of the sign-in.
      if (!signal.aborted) onDone?.(result);
    } catch (error) {
      if (signal.aborted) return;
      if (committed && !offline && hasCode(error, 'noConnection')) setUnanswered(true);
      throw error;
    } finally {
      if (isRunning()) stop();
    }
  };

  return { phase, run, stop, mayLeave };
}
