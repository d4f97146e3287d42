import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface Wheel {
  /** The pointer's place in the view. */
  x: number;
  y: number;
  deltaX: number;
  deltaY: number;
  /** A pinch on a trackpad, or the wheel with Ctrl held. */
  zooming: boolean;
}

type UseWheel = (view: RefObject<View | null>, onWheel: (wheel: Wheel) => void) => void;

/** On phones and tablets a trackpad arrives as ordinary pan and pinch gestures. */
export const useWheel: UseWheel = () => undefined;
