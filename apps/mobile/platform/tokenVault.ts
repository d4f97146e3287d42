import * as SecureStore from 'expo-secure-store';
import type { HeldTokens, TokenVault } from './tokenVault.types';

const KEY = 'tokens';

// The background task runs while the phone is locked, and a backup must not carry a sign-in.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
  transport: 'body',
  read: async () =>
    JSON.parse((await SecureStore.getItemAsync(KEY, options)) ?? '{}') as HeldTokens,
  write: (tokens) => SecureStore.setItemAsync(KEY, JSON.stringify(tokens), options),
};
