import { useEffect, type ReactNode } from 'react';
import { ScreenBanner, toast } from '@/components/ui';
import { AccountProvider, useSignedInAccount } from '@/data';
import { ConnectionBanner } from './ConnectionBanner';
import { createNavigation } from './createNavigation';
import { signedIn, signedOut } from './screens';

const SignedIn = createNavigation('Tabs', signedIn);
const SignedOut = createNavigation('SignIn', signedOut);
const banner = <ConnectionBanner />;

/** Signing in or out replaces the whole navigator, so no screen outlives its account. */
export function Session(): ReactNode {
  const account = useSignedInAccount();
  // A toast can name something of the account's, and is drawn above the navigator.
  useEffect(() => account?.signal.addEventListener('abort', toast.dismiss), [account]);
  if (!account) return <SignedOut />;
  return (
    <AccountProvider account={account}>
      <ScreenBanner value={banner}>
        <SignedIn />
      </ScreenBanner>
    </AccountProvider>
  );
}
