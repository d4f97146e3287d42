import { z } from 'zod';

/** Every refusal of the API. The app translates by code; `message` is the English. */
export const errors = {
  invalid: { status: 400, message: 'Some of this is not valid' },
  unauthenticated: { status: 401, message: 'Sign in again' },
  wrongCredentials: { status: 401, message: 'Wrong e-mail address or password' },
  wrongPassword: { status: 403, message: 'Wrong password' },
  accountDisabled: { status: 403, message: 'This account is disabled. Ask your school.' },
  teacherCodeRequired: { status: 403, message: 'Enter your school’s teacher code' },
  teacherCodeWrong: { status: 403, message: 'That teacher code is wrong' },
  emailTaken: { status: 409, message: 'An account with this e-mail address already exists' },
  stillTeaching: { status: 409, message: 'Hand over your groups, or remove their members, first' },
  forbidden: { status: 403, message: 'You are not allowed to do this' },
  notFound: { status: 404, message: 'This is no longer available' },
  idTaken: { status: 409, message: 'This id is already in use' },
  codeNotFound: { status: 404, message: 'Code not found' },
  groupArchived: { status: 409, message: 'This group is archived' },
  groupClosed: { status: 403, message: 'This group takes no new members. Ask its teacher.' },
  notColleague: { status: 422, message: 'Only a teacher who is in the group can take it over' },
  muted: { status: 403, message: 'Your teacher has muted you in this group' },
  commentsClosed: { status: 403, message: 'Comments on this post are closed' },
  postDeleted: { status: 404, message: 'This post was deleted' },
  materialNotShared: { status: 409, message: 'This book is not shared with the group' },
  noSharedGroup: { status: 403, message: 'You no longer share a group with this person' },
  notPdf: { status: 415, message: 'This file is not a PDF' },
  fileTooLarge: { status: 413, message: 'This file is larger than 200 MB' },
  pdfDamaged: { status: 422, message: 'This PDF is damaged and cannot be opened' },
  pdfLocked: { status: 422, message: 'This PDF needs a password. Upload a copy without one.' },
  pdfPortfolio: {
    status: 422,
    message: 'This PDF is a portfolio of several files. Upload each file by itself.',
  },
  tooManyPages: { status: 422, message: 'This PDF has too many pages. Upload it in parts.' },
  storageQuota: { status: 413, message: 'Your storage is full. Delete a material first.' },
  versionChanged: { status: 409, message: 'This book was just replaced. Try again.' },
  scoreAboveMax: { status: 422, message: 'The score is above the maximum' },
  maxBelowScore: { status: 409, message: 'A higher score has already been given' },
  limitReached: { status: 422, message: 'A limit has been reached' },
  personalDataFull: {
    status: 422,
    message: 'Your notes and marks have reached their limit. Delete some first.',
  },
  tooManyOwnComments: { status: 422, message: 'You have written too many comments on this post' },
  sendingTooFast: { status: 429, message: 'You are sending too fast. Wait a moment.' },
  requestTooLarge: { status: 413, message: 'This is too large to send' },
  throttled: { status: 429, message: 'Too many attempts. Wait a few minutes and try again.' },
  appTooOld: { status: 426, message: 'This app is too old for your school’s server. Update it.' },
  serverFull: { status: 507, message: 'The server is out of space. Tell your school.' },
  unavailable: { status: 503, message: 'The server is busy. Try again shortly.' },
  internal: { status: 500, message: 'Something went wrong on the server' },
} as const;

export type ErrorCode = keyof typeof errors;

export const errorReply = z.object({
  code: z.enum(Object.keys(errors) as ErrorCode[]),
  message: z.string(),
});
export type ErrorReply = z.infer<typeof errorReply>;
