import { useEffect, useReducer, type ReactNode } from 'react';
import { useFormats } from '@/components/ui';
import { useAccount } from '@/data';

const TICK_MS = 30_000;

/** "5 min ago", kept true while it is on screen, and by the server's clock. It goes inside a `Text`. */
export function Ago({ when }: { when: string }): ReactNode {
  const { clock } = useAccount();
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return useFormats().ago(when, clock.now().getTime());
}
