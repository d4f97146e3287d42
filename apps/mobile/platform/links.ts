import * as Linking from 'expo-linking';

/** Hands an address to the browser or mail app. Rejects where the device has none. */
export async function openLink(url: string): Promise<void> {
  await Linking.openURL(url);
}
