import { deleteAccount } from './deletion';
import { changePassword, updateProfile } from './profile';
import { deletePushToken, putPushToken } from './pushTokens';
import { refresh, signIn, signOut, signUp } from './signIn';
import { contactSupport } from './support';

export { hashPassword } from './passwords';
export { loadSecret } from './secret';
export { endSessions, findViewer, forgetExpiredSessions } from './sessions';
export { toUser } from './user';

export const accountHandlers = {
  signUp,
  signIn,
  refresh,
  signOut,
  updateProfile,
  changePassword,
  deleteAccount,
  putPushToken,
  deletePushToken,
  contactSupport,
};
