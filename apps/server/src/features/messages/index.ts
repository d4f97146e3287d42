import { listMessages, markThreadRead, sendMessage } from './messages';
import { listThreads, openThread } from './threads';

export { readMessageChanges } from './messages';
export { announceRenameToThreads, readThreadChanges } from './threads';

export const messageHandlers = {
  listThreads,
  openThread,
  listMessages,
  sendMessage,
  markThreadRead,
};
