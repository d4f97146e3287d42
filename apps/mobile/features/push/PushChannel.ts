import type { MessageNotification } from '@/platform/notifications';

/** How word of a private message reaches this device. A vendor's service would be another one. */
export interface PushChannel {
  register(): Promise<void>;
  /** Calls back once for each new private message. Returns a way to stop. */
  onMessage(callback: (message: MessageNotification) => void): () => void;
  unregister(): Promise<void>;
}
