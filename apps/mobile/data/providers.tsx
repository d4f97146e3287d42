import { createContext, use, useSyncExternalStore, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import type { Account } from './account';
import { untilBrowserCloses, type Device, type DeviceState } from './device';
import { selectLocal, type Local } from './localValues';

const DeviceContext = createContext<Device | null>(null);
const AccountContext = createContext<Account | null>(null);

function provided<T>(value: T | null, provider: string): T {
  if (!value) throw new Error(`There is no ${provider} above this component`);
  return value;
}

export function DeviceProvider(props: { device: Device; children: ReactNode }): ReactNode {
  return <DeviceContext value={props.device}>{props.children}</DeviceContext>;
}

/** Wraps all that needs a sign-in. Another account gets a fresh tree. */
export function AccountProvider(props: { account: Account; children: ReactNode }): ReactNode {
  const { account, children } = props;
  return (
    <AccountContext key={account.key} value={account}>
      <Provider store={account.store}>{children}</Provider>
    </AccountContext>
  );
}

export const useDevice = (): Device => provided(use(DeviceContext), 'DeviceProvider');
export const useAccount = (): Account => provided(use(AccountContext), 'AccountProvider');

function useDeviceState<T>(select: (state: DeviceState) => T): T {
  const { store } = useDevice();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}

/** For what shows both signed in and out. */
export const useSignedInAccount = (): Account | null => useDeviceState(({ account }) => account);

export const useSignInEnded = (): DeviceState['ended'] => useDeviceState(({ ended }) => ended);

export const useStaysSignedIn = (): boolean => !usePreference(untilBrowserCloses, useAccount().key);

export function useServer(): string {
  return useDeviceState(useDevice().server);
}

export function usePreference<Value>(local: Local<Value>, key: string): Value | undefined {
  return useDeviceState((state) => selectLocal(state, local)[key]);
}
