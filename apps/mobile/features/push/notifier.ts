import pLimit from 'p-limit';
import { ApiError, selectRecord, type Account } from '@/data';
import { onScreen } from '@/features/messages';
import { i18n } from '@/locales';
import { reportCrash } from '@/platform/crashReports';
import { notifications, type MessageNotification } from '@/platform/notifications';
import { createLocalChannel } from './localChannel';
import { watchUnread } from './watchUnread';

export interface Notifier {
  /** Resolves once all that has arrived so far is in the tray. */
  settled(): Promise<void>;
}

// Shared by accounts, so that one's sign-out cannot undo the next one's registration.
const registrations = pLimit(1);
const tray = pLimit(1);

function quietly(work: Promise<void>): void {
  work.catch((error: unknown) => error instanceof ApiError || reportCrash(error));
}

async function show(message: MessageNotification): Promise<void> {
  if ((await notifications.permission()) !== 'granted') return;
  await notifications.prepare(i18n.t('messages:push.toggle'));
  await notifications.show(message);
}

function startNotifier(account: Account): Notifier {
  const { store, local, signal, userId } = account;
  const channel = createLocalChannel(account);
  const wanted = (): boolean =>
    selectRecord(store.getState(), 'users', userId)?.pushEnabled ?? false;

  /** What the server was last told. A try that fails is repeated at the next connection. */
  let told: boolean | undefined;
  let tried: boolean | undefined;
  function followChoice(): void {
    const choice = store.getState().sync.status === 'live' ? wanted() : undefined;
    if (choice === tried) return;
    tried = choice;
    const tell = async (): Promise<void> => {
      if (choice === undefined || choice === told || signal.aborted) return;
      await (choice ? channel.register() : channel.unregister());
      told = choice;
    };
    quietly(registrations(tell));
  }

  const stops = [
    store.subscribe(followChoice),
    channel.onMessage((message) => {
      if (wanted() && !local.get(onScreen, message.threadId)) quietly(tray(() => show(message)));
    }),
    watchUnread(account, ({ thread, unread }) => {
      if (unread.length === 0) quietly(tray(() => notifications.dismiss(thread.id)));
    }),
  ];
  followChoice();

  signal.addEventListener('abort', () => {
    for (const stop of stops) stop();
    quietly(registrations(() => channel.unregister()));
    // The next person to hold the device should not read these.
    quietly(tray(() => notifications.dismiss()));
  });
  return { settled: () => tray(() => Promise.resolve()) };
}

const running = new WeakMap<Account, Notifier>();

/** Notifies of an account's new messages until it closes. Screens and the background task share it. */
export function notifierOf(account: Account): Notifier {
  const notifier = running.get(account) ?? startNotifier(account);
  running.set(account, notifier);
  return notifier;
}
