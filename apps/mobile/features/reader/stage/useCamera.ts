import { useMemo } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import type { Camera } from './camera';

export const GLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };

/** The camera as it moves on the UI thread. Its methods work on either thread. */
export interface LiveCamera {
  x: SharedValue<number>;
  y: SharedValue<number>;
  zoom: SharedValue<number>;
  /** The page in the middle of the viewport. Between two whole numbers during a turn. */
  position: SharedValue<number>;
  read: () => Camera;
  jumpTo: (camera: Camera) => void;
  glideTo: (camera: Camera) => void;
}

export function useCamera(firstPage: number): LiveCamera {
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const zoom = useSharedValue(1);
  const position = useSharedValue(firstPage);

  return useMemo(() => {
    const read = (): Camera => {
      'worklet';
      return { x: x.get(), y: y.get(), zoom: zoom.get() };
    };
    const jumpTo = (camera: Camera): void => {
      'worklet';
      x.set(camera.x);
      y.set(camera.y);
      zoom.set(camera.zoom);
    };
    const glideTo = (camera: Camera): void => {
      'worklet';
      x.set(withTiming(camera.x, GLIDE));
      y.set(withTiming(camera.y, GLIDE));
      zoom.set(withTiming(camera.zoom, GLIDE));
    };
    return { x, y, zoom, position, read, jumpTo, glideTo };
  }, [x, y, zoom, position]);
}
