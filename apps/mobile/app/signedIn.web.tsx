// All that needs an account is a second script, which a first visit fetches while the user types.
// Whatever `App` or the signed-out screens import, with its whole index, is in the first.
import { useEffect, useState, type ReactNode } from 'react';
import { loadFonts } from '@/assets/fonts.web';
import { Loading } from '@/components/ui';
import { fonts } from '@/contexts/tokens';
import { Failure } from '@/features/errors';
import { cacheAppForOffline, hasOfflineCopy } from '@/platform/offlineCopy.web';

let loaded: typeof import('./SignedInScreens') | undefined;

/** Gives whether it has arrived. */
async function load(): Promise<boolean> {
  try {
    [loaded] = await Promise.all([import('./SignedInScreens'), loadFonts(Object.values(fonts))]);
    return true;
  } catch {
    return false;
  } finally {
    // Last, so that its files do not hold up the ones that the user is waiting for.
    cacheAppForOffline();
  }
}

/** From the browser's own copy it costs no network, and loads while the database opens. */
export function prepareSignedIn(): void {
  if (hasOfflineCopy()) void load();
}

export function SignedInPrefetch(): null {
  useEffect(() => {
    const frame = requestAnimationFrame(() => setTimeout(load));
    return () => cancelAnimationFrame(frame);
  }, []);
  return null;
}

// Not `lazy`: React holds back what follows a fallback for 300 ms, and never retries a failure.
export function SignedIn(): ReactNode {
  const [screens, setScreens] = useState(loaded);
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (screens || failed) return;
    void load().then((arrived) => (arrived ? setScreens(loaded) : setFailed(true)));
  }, [screens, failed]);

  if (screens) return <screens.SignedInScreens />;
  return failed ? <Failure kind="notLoaded" retry={() => setFailed(false)} /> : <Loading />;
}
