import { errors, problems, type ErrorCode } from '@textbook/contract';

const refusals = Object.fromEntries(
  Object.entries(errors).map(([code, { message }]) => [code, message]),
);

export default {
  unknown: 'Something went wrong. Try again.',
  noSpace: 'Not enough space. Remove a download or free some space, and try again.',
  api: {
    ...(refusals as Record<ErrorCode, string>),
    noConnection: 'No connection',
    serverTooOld: 'Your school’s server is too old for this app. Ask your school to update it.',
    unreadableReply: 'Update this app to see the result.',
    unknownRefusal: 'The server refused this. Update this app to see why.',
  },
  field: problems as Record<keyof typeof problems, string>,
};
