import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAccount, useAccountState } from '@/data';

const MINUTE_MS = 60_000;

/** The server's time, renewed as each minute begins, which is when work falls due and days turn. */
export function useNow(): Date {
  const { clock } = useAccount();
  const offset = useAccountState(({ sync }) => sync.clockOffset);
  const [read, setRead] = useState(() => ({ now: clock.now(), offset }));
  if (Math.abs(read.offset - offset) > MINUTE_MS) setRead({ now: clock.now(), offset });

  useEffect(() => {
    const renew = (): void => setRead((last) => ({ ...last, now: clock.now() }));
    const timer = setTimeout(renew, MINUTE_MS - (read.now.getTime() % MINUTE_MS));
    // Timers stand still while a phone sleeps.
    const subscription = AppState.addEventListener('change', renew);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, read]);
  return read.now;
}
