import { deleteAccount, findDeletedAccounts } from './deletion';
import { changePassword, updateProfile } from './profile';
import { deletePushToken, putPushToken } from './pushTokens';
import { refresh, signIn, signOut, signUp } from './signIn';
import { contactSupport } from './support';
import { getTeacherCode } from './teacherCode';

export { eraseAccount } from './deletion';
export { expiryTime, forgetExpiredSessions, SWEEP_INTERVAL_MS } from './expiry';
export { hashPassword } from './passwords';
export { loadSecret } from './secret';
export { endSessions, findViewer } from './sessions';
export { alwaysNeedsTeacherCode, readTeacherCode } from './teacherCode';
export { findByEmail, users } from './user';

export const accountHandlers = {
  signUp,
  signIn,
  refresh,
  signOut,
  updateProfile,
  changePassword,
  deleteAccount,
  findDeletedAccounts,
  getTeacherCode,
  putPushToken,
  deletePushToken,
  contactSupport,
};
