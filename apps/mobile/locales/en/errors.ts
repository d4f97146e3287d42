import { errors, problems, type ErrorCode } from '@textbook/contract';

const refusals = Object.fromEntries(
  Object.entries(errors).map(([code, { message }]) => [code, message]),
);

export default {
  unknown: 'Something went wrong. Try again.',
  noConnection: 'No connection',
  noSpace: 'Not enough space. Remove a download or free some space, and try again.',
  api: refusals as Record<ErrorCode, string>,
  field: problems as Record<keyof typeof problems, string>,
};
