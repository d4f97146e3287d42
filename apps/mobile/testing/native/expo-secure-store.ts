export const keychain = new Map<string, string>();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const getItemAsync = async (key: string) => keychain.get(key) ?? null;

export async function setItemAsync(key: string, value: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  keychain.set(key, value);
}

export async function deleteItemAsync(key: string) {
  keychain.delete(key);
}
