import type { Point } from '@textbook/book-text';
import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePageBox } from './pageBox';

interface Props {
  at: Point;
  /** The side of its square, in points on the screen. */
  size: number;
  children: ReactNode;
}

/** Centred on a point of the page, and the same size at any zoom. */
export function Upright({ at, size, children }: Props): ReactNode {
  const { frame, zoom } = usePageBox();
  const shrink = useAnimatedStyle(() => ({ transform: [{ scale: 1 / zoom.get() }] }));
  const place = { left: at.x * frame.width - size / 2, top: at.y * frame.height - size / 2 };
  return (
    <Animated.View style={[{ position: 'absolute', width: size, height: size, ...place }, shrink]}>
      {children}
    </Animated.View>
  );
}
