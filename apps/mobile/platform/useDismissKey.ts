import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While the caller is mounted, Android's back button dismisses it and leaves the screen alone. */
export function useDismissKey(dismiss: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [dismiss]);
}
