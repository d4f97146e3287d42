import type { notifications as phoneNotifications, Permission } from './notifications';

const permissions = { granted: 'granted', default: 'askable', denied: 'denied' } as const;

/** Safari on iPhone has the API only for a page that was added to the home screen. */
const supported = (): boolean => 'Notification' in window && isSecureContext;

const worker = (): ServiceWorkerContainer | undefined => navigator.serviceWorker;

/** A page cannot ask the browser which of its own notifications are showing. */
const shownByPage = new Set<Notification>();
const tapListeners = new Set<(threadId: string) => void>();

function showFromPage(title: string, options: NotificationOptions, threadId: string): void {
  const shown = new Notification(title, options);
  shownByPage.add(shown);
  shown.onclose = () => shownByPage.delete(shown);
  shown.onclick = () => {
    window.focus();
    shown.close();
    for (const open of tapListeners) open(threadId);
  };
}

export const notifications: typeof phoneNotifications = {
  prepare: () => Promise.resolve(),

  permission: async (): Promise<Permission> =>
    supported() ? permissions[Notification.permission] : 'unsupported',

  askPermission: async (): Promise<Permission> =>
    supported() ? permissions[await Notification.requestPermission()] : 'unsupported',

  openSystemSettings: null,

  async show({ messageId, threadId, title, body }) {
    const options = { body, tag: messageId, data: { threadId } };
    try {
      showFromPage(title, options, threadId);
    } catch {
      // Browsers on phones notify only through a worker: see public/notification-clicks.js.
      await (await worker()?.getRegistration())?.showNotification(title, options);
    }
  },

  async dismiss(threadId) {
    if (!supported()) return;
    const shownByWorker = await (await worker()?.getRegistration())?.getNotifications();
    for (const shown of [...shownByPage, ...(shownByWorker ?? [])]) {
      if (threadId === undefined || shown.data.threadId === threadId) shown.close();
    }
  },

  onTap(open) {
    const relay = ({ data }: MessageEvent<{ threadId?: string }>): void => {
      if (data.threadId) open(data.threadId);
    };
    tapListeners.add(open);
    worker()?.addEventListener('message', relay);
    return () => {
      tapListeners.delete(open);
      worker()?.removeEventListener('message', relay);
    };
  },
};
