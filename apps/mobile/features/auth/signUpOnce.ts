import type { Body } from '@textbook/contract';
import { defineLocal, hasCode, type Device } from '@/data';
import { toastError } from '@/features/errors';

type Details = Body<'signUp'>;
type Options = Parameters<Device['signUp']>[1];

/** By server: a sign-up's reply was lost. It names nobody, as the device may be shared. */
const unansweredSignUp = defineLocal<true>('unansweredSignUp');

/** What those attempts sent, for as long as the app runs. */
const unanswered = new WeakMap<Device, Details[]>();

/** Signs in to what an earlier attempt made, and gives it the name and password typed since. */
async function resume(device: Device, details: Details, options: Options): Promise<boolean> {
  const { email, password: newPassword, displayName, role } = details;
  const earlier = (unanswered.get(device) ?? []).filter((sent) => sent.email === email);
  // A role cannot be changed, so that account is not the one that is asked for now.
  if (earlier.length > 0 && earlier.every((sent) => sent.role !== role)) return false;

  for (const password of new Set([...earlier.map((sent) => sent.password), newPassword])) {
    try {
      await device.signIn({ email, password }, options);
    } catch (error) {
      if (hasCode(error, 'wrongCredentials')) continue;
      throw error;
    }
    // The form is gone by now, so a failure cannot be shown in it.
    const { account } = device.store.getState();
    await Promise.all([
      account?.call('updateProfile', { body: { displayName } }),
      password !== newPassword &&
        account?.call('changePassword', { body: { currentPassword: password, newPassword } }),
    ]).catch(toastError);
    return true;
  }
  return false;
}

/** After a lost reply, "taken" may mean taken by that very attempt. */
export async function signUpOnce(
  device: Device,
  details: Details,
  options: Options,
): Promise<void> {
  const { preferences } = device;
  const server = device.server();
  try {
    await device.signUp(details, options);
  } catch (error) {
    if (hasCode(error, 'noConnection')) {
      unanswered.set(device, [...(unanswered.get(device) ?? []), details]);
      await preferences.set(unansweredSignUp, server, true);
    }
    const mayBeOurs = hasCode(error, 'emailTaken') && preferences.get(unansweredSignUp, server);
    if (!mayBeOurs || !(await resume(device, details, options))) throw error;
  }
  unanswered.delete(device);
  await preferences.set(unansweredSignUp, server, undefined);
}
