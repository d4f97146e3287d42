import { useEffect } from 'react';
import { defineLocal, useDevice, usePreference, type Device } from '@/data';

/** Set while signed in, and cleared only by the user's own wish to leave. */
const staying = defineLocal<true>('meansToStaySignedIn', { volatile: true });

export function SignInMarker(): null {
  const { preferences } = useDevice();
  useEffect(() => void preferences.set(staying, '', true), [preferences]);
  return null;
}

export function useSignOut(): Device['signOut'] {
  const device = useDevice();
  return async (options) => {
    await device.preferences.set(staying, '', undefined);
    await device.signOut(options);
  };
}

/** For the sign-in screen: whether it was the server that ended the last sign-in. */
export function useWasSignedOut(): boolean {
  return usePreference(staying, '') ?? false;
}
