import { z } from 'zod';
import {
  email,
  id,
  idList,
  line,
  newPassword,
  optionalLine,
  password,
  replicated,
  text,
  timestamp,
} from './fields';
import { maxCount, maxLength } from './limits';
import { defineRoutes } from './route';

export const role = z.enum(['student', 'teacher']);
export type Role = z.infer<typeof role>;

export const user = z.object({
  id,
  email: z.string(),
  displayName: z.string(),
  role,
  createdAt: timestamp,
  pushEnabled: z.boolean(),
  /** What a teacher's reports are headed with. */
  schoolName: z.string().optional(),
  ...replicated,
});
export type User = z.infer<typeof user>;

/**
 * With this header set to `cookie`, the refresh token travels in an HttpOnly cookie and in no
 * body. Browsers use it, since they have no keychain. With `session-cookie`, that cookie ends
 * when the browser closes.
 */
export const tokenTransportHeader = 'x-token-transport';

const tokens = z.object({ user, accessToken: z.string(), refreshToken: z.string().optional() });
export type Tokens = z.infer<typeof tokens>;

const heldToken = z.object({ refreshToken: z.string().max(200).optional() });
const displayName = line(maxLength.displayName);

export const accountRoutes = defineRoutes({
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account and sign in',
    public: true,
    body: z.object({
      email,
      password: newPassword,
      displayName,
      role,
      teacherCode: z.string().max(maxLength.password).optional(),
    }),
    reply: tokens,
  },
  signIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    public: true,
    body: z.object({ email, password }),
    reply: tokens,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    public: true,
    body: heldToken,
    reply: tokens,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End a sign-in, with its sockets and its push token',
    public: true,
    body: heldToken,
  },
  updateProfile: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change your name, your notification choice or the school named on your reports',
    body: z
      .object({
        displayName,
        pushEnabled: z.boolean(),
        schoolName: optionalLine(maxLength.schoolName),
      })
      .partial(),
    reply: user,
    collection: 'users',
  },
  changePassword: {
    method: 'PUT',
    path: '/me/password',
    summary: 'Change your password and end your other sign-ins',
    body: z.object({ currentPassword: password, newPassword }),
  },
  deleteAccount: {
    method: 'POST',
    path: '/me/delete',
    summary: 'Delete your account',
    body: z.object({ password }),
  },
  findDeletedAccounts: {
    method: 'POST',
    path: '/auth/deleted',
    summary: 'Which of these accounts have been deleted, so that a device can erase what it holds',
    public: true,
    body: z.object({ userIds: idList(maxCount.accountsOnDevice).min(1) }),
    reply: z.object({ userIds: z.array(id) }),
  },
  getTeacherCode: {
    method: 'GET',
    path: '/teacher-code',
    summary: 'The code with which a colleague signs up as a teacher',
    reply: z.object({ teacherCode: z.string() }),
  },
  putPushToken: {
    method: 'PUT',
    path: '/push-token',
    summary: 'Register this sign-in for notifications',
    body: z.object({ token: line(512), platform: z.enum(['ios', 'android', 'web']) }),
  },
  deletePushToken: {
    method: 'DELETE',
    path: '/push-token',
    summary: 'Unregister this sign-in from notifications',
  },
  contactSupport: {
    method: 'POST',
    path: '/support',
    summary: 'Leave a request for whoever runs the server',
    public: true,
    body: z.object({ id: id.optional(), email, body: text(maxLength.supportRequest) }),
  },
});
