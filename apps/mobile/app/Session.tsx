import { useEffect, type ReactNode } from 'react';
import { ScreenBanner, toast } from '@/components/ui';
import { AccountProvider, useSignedInAccount } from '@/data';
import { UpdateBanner } from '@/features/install';
import { createNavigation } from './createNavigation';
import { auth } from './screens/auth';
import { help } from './screens/help';
import { SignedIn, SignedInPrefetch } from './signedIn';

const SignedOut = createNavigation('SignIn', [{ ...auth, Companion: SignedInPrefetch }, help]);
const banner = <UpdateBanner />;

/** Signing in or out replaces the whole navigator, so no screen outlives its account. */
export function Session(): ReactNode {
  const account = useSignedInAccount();
  // A toast can name something of the account's, and is drawn above the navigator.
  useEffect(() => account?.signal.addEventListener('abort', toast.dismiss), [account]);
  return account ? (
    <AccountProvider account={account}>
      <SignedIn />
    </AccountProvider>
  ) : (
    <ScreenBanner value={banner}>
      <SignedOut />
    </ScreenBanner>
  );
}
