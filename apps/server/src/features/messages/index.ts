import { listMessages, markThreadRead, sendMessage } from './messages';
import { listThreads, openThread } from './threads';

export { messages, threads } from './collections';
export { messageFromTeacher } from './messages';
export { renameInThreads } from './threads';

export const messageHandlers = {
  listThreads,
  openThread,
  listMessages,
  sendMessage,
  markThreadRead,
};
