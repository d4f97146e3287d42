import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { i18n } from '@/locales';
import { toast } from '../ui';
import { confirm, withdrawQuestion, type Question } from './confirm';

export const discardQuestion = (): Question => ({
  title: i18n.t('discard.title'),
  message: i18n.t('discard.message'),
  confirmLabel: i18n.t('discard.confirm'),
  cancelLabel: i18n.t('discard.cancel'),
  destructive: true,
});

/** Asks before typed text is thrown away. */
export const confirmDiscard = (): Promise<boolean> => confirm(discardQuestion());

/** What stands between the user and the way out. */
export interface Obstacle {
  /** A request is out that cannot be stopped, so there is no leaving. */
  blocked?: boolean;
  question?: Question;
  /** The input is in a draft, and so outlasts a restart. */
  drafted?: boolean;
  onLeave?: () => unknown;
}

interface Guard {
  obstacle?: Obstacle;
  asking?: boolean;
}

/** By route. A screen may have several, such as its form's and an upload's, and all must agree. */
const guardsByRoute = new Map<string, Guard[]>();
const guardsOf = (key: string): Guard[] => guardsByRoute.get(key) ?? [];
const handled = new WeakSet<object>();

async function allAgree(guards: Guard[]): Promise<boolean> {
  const isBlocked = (): boolean => guards.some(({ obstacle }) => obstacle?.blocked);
  for (const guard of guards) {
    const question = guard.obstacle?.question;
    if (!question || isBlocked()) continue;
    guard.asking = true;
    const agreed = await confirm(question);
    guard.asking = false;
    if (!agreed) return false;
  }
  if (isBlocked()) {
    toast.info(i18n.t('request.unstoppable'));
    return false;
  }
  await Promise.all(guards.map(({ obstacle }) => obstacle?.onLeave?.()));
  return true;
}

/** Asks each open screen that a restart of the app would take something from. */
export const mayReload = (): Promise<boolean> =>
  allAgree([...guardsByRoute.values()].flat().filter(({ obstacle }) => !obstacle?.drafted));

export interface LeaveGuard {
  /** For a way out that is no navigation, such as a dialog's Cancel. */
  mayLeave(): Promise<boolean>;
  /** Lifts the obstacle for a navigation that follows at once. */
  release(): void;
}

/** Guards every way of navigating off a screen: its Back button, a swipe, Android's and a browser's. */
export function useLeaveGuard(obstacle: Obstacle | undefined): LeaveGuard {
  const navigation = useNavigation();
  const { key } = useRoute();
  const guard = useRef<Guard>({});

  useLayoutEffect(() => void (guard.current.obstacle = obstacle));
  useLayoutEffect(() => {
    const own = guard.current;
    guardsByRoute.set(key, [...guardsOf(key), own]);
    return () => {
      const rest = guardsOf(key).filter((other) => other !== own);
      if (rest.length > 0) guardsByRoute.set(key, rest);
      else guardsByRoute.delete(key);
    };
  }, [key]);
  useEffect(() => {
    const own = guard.current;
    // As when an upload's last byte leaves: the answer could no longer be acted on.
    return () => void (own.asking && withdrawQuestion());
  }, [obstacle?.question?.message]);

  usePreventRemove(obstacle !== undefined, async ({ data: { action } }) => {
    // Each guard hears of the same action, and the first acts for all.
    if (handled.has(action)) return;
    handled.add(action);
    const active = guardsOf(key).filter((other) => other.obstacle);
    if (active.length === 0 || (await allAgree(active))) navigation.dispatch(action);
  });

  return {
    mayLeave: () => allAgree([guard.current]),
    release: () => void (guard.current.obstacle = undefined),
  };
}
