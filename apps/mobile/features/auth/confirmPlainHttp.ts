import { Platform } from 'react-native';
import { confirm } from '@/components/modals';
import { defineLocal, type Device } from '@/data';
import { i18n } from '@/locales';

/** By origin. */
const confirmedAddresses = defineLocal<true>('confirmedPlainHttp');

/**
 * Whether a password may go to the device's server. A release build asks once for each address that
 * is not encrypted. Browsers give their own warning.
 */
export async function confirmPlainHttp({ server, preferences }: Device): Promise<boolean> {
  const origin = server();
  if (__DEV__ || Platform.OS === 'web' || !/^http:/i.test(origin)) return true;
  if (preferences.get(confirmedAddresses, origin)) return true;

  const t = i18n.getFixedT(null, 'auth');
  const agreed = await confirm({
    destructive: true,
    icon: 'lock-open',
    title: t('plainHttp.title'),
    message: t('plainHttp.message', { address: origin }),
    confirmLabel: t('plainHttp.confirm'),
  });
  // If it cannot be saved, the question only comes again.
  if (agreed) await preferences.set(confirmedAddresses, origin, true).catch(() => undefined);
  return agreed;
}
