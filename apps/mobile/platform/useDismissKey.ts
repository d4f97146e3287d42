import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Android's back button dismisses the caller that was mounted last, and leaves the screen alone. */
export function useDismissKey(dismiss: () => void): void {
  const onPress = useEffectEvent(dismiss);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
