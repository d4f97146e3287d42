import type { Limit } from 'p-limit';
import { ApiError } from './api/ApiError';
import { createHttp } from './api/http';
import type { Environment } from './environment';
import { defineLocal, type LocalValues } from './localValues';

/** Tells the server of a sign-out, later if the device was offline at the time. */
export interface Revoker {
  schedule(server: string): Promise<void>;
  attempt(): Promise<void>;
  /** A new sign-in is about to replace the tokens, and must not be the one revoked. */
  cancel(): Promise<void>;
  stop(): void;
}

const signOut = defineLocal<string>('unsentSignOut');

export function createRevoker(
  { vault, watchNetwork, report }: Environment,
  preferences: LocalValues,
  serial: Limit,
): Revoker {
  const cancel = (): Promise<void> => preferences.set(signOut, 'server', undefined);

  async function attempt(): Promise<void> {
    const server = preferences.get(signOut, 'server');
    if (!server) return;
    try {
      const { refreshToken } = await vault.read();
      await createHttp(server, vault).send('signOut', { body: { refreshToken } });
    } catch (error) {
      if (!(error instanceof ApiError) || error.transient) return;
    }
    await vault.write({});
    await cancel();
  }

  const attemptSoon = (): void => void serial(attempt).catch(report);

  return {
    async schedule(server) {
      await preferences.set(signOut, 'server', server);
      attemptSoon();
    },
    attempt,
    cancel,
    stop: watchNetwork((connected) => connected && attemptSoon()),
  };
}
