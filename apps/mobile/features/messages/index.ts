import './routes';

export { MessagesScreen } from './MessagesScreen';
export { NewMessageScreen } from './NewMessageScreen';
export { onScreen, summaryOf, useUnreadCount } from './state';
export { useHasUnsentMessages } from './StrandedMessages';
export { ThreadScreen } from './ThreadView';
export { useOpenThread, useStartThread } from './useOpenThread';
