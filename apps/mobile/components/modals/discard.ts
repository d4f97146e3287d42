import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { i18n } from '@/locales';
import { confirm } from './confirm';

/** Asks before typed text is thrown away. */
export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.cancel'),
    destructive: true,
  });
}

/** Asks before leaving a screen with unsaved input. Call the result once it is saved, then leave. */
export function useDiscardGuard(unsaved: boolean, onDiscard?: () => unknown): () => void {
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    if (!released.current) {
      if (!(await confirmDiscard())) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
}
