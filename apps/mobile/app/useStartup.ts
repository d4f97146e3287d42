import { useEffect, useState } from 'react';
import { openAppDevice, type Device } from '@/data';
import { reportCrash } from '@/platform/crashReports';
import { becomeSoleInstance } from '@/platform/soleInstance';

type Startup =
  | { stage: 'opening' }
  | { stage: 'otherTab' }
  | { stage: 'cannotStart'; retry: () => void }
  | { stage: 'ready'; device: Device };

async function start(report: (startup: Startup) => void): Promise<void> {
  try {
    await becomeSoleInstance(() => report({ stage: 'otherTab' }));
    report({ stage: 'ready', device: await openAppDevice() });
  } catch (error) {
    reportCrash(error);
    report({ stage: 'cannotStart', retry: () => void start(report) });
  }
}

/** Opens what is stored on the device. It never waits for the network. */
export function useStartup(): Startup {
  const [startup, setStartup] = useState<Startup>({ stage: 'opening' });
  useEffect(() => void start(setStartup), []);
  return startup;
}
