import type { ReactNode } from 'react';
import { SheetHost } from '@/components/sheets';
import { ScreenBanner } from '@/components/ui';
import { UpdateBanner } from '@/features/install';
import { ConnectionBanner } from './ConnectionBanner';
import { createNavigation } from './createNavigation';
import { signedIn } from './screens';

const Navigation = createNavigation('Tabs', signedIn, SheetHost);

const banners = (
  <>
    <ConnectionBanner />
    <UpdateBanner />
  </>
);

export function SignedInScreens(): ReactNode {
  return (
    <ScreenBanner value={banners}>
      <Navigation />
    </ScreenBanner>
  );
}
