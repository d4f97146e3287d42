import type { ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { isSecondTap, SLOP } from './doubleTap';

function takesTouch({ nativeEvent }: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y, timestamp: time } = nativeEvent;
  return isSecondTap({ x, y, time }, SLOP.finger);
}

/**
 * Takes the second half of a double tap away from whatever is under the finger by then: the same
 * control, or the screen or dialog that the first half brought. Scrolling is left alone.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-1" onStartShouldSetResponderCapture={takesTouch}>
      {children}
    </View>
  );
}
