import { NewMessageScreen, ThreadScreen } from '@/features/messages';
import { PushCompanion } from '@/features/push';
import type { FeatureEntry } from '../entries';

export const messages: FeatureEntry = {
  screens: {
    NewMessage: { component: NewMessageScreen, path: 'messages/new' },
    Thread: { component: ThreadScreen, path: 'messages/:threadId' },
  },
  Companion: PushCompanion,
};
