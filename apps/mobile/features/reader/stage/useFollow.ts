import type { Rect } from '@textbook/book-text';
import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { withTiming } from 'react-native-reanimated';
import { clamp, reveal, settle, type Scene } from './camera';
import { GLIDE, type LiveCamera } from './useCamera';

/** Moves the camera to each new page's top, to what has the focus, and back inside a changed scene. */
export function useFollow(camera: LiveCamera, scene: Scene, page: number, focus?: Rect): void {
  const lastPage = useRef<number>(undefined);

  const follow = useEffectEvent(() => {
    const { position } = camera;
    const step = page - (lastPage.current ?? Infinity);
    lastPage.current = page;
    const from = settle({ ...camera.read(), ...(step !== 0 && { y: Infinity }) }, scene);
    const to = focus ? reveal(from, focus, scene) : from;
    if (step === 0) return camera.glideTo(to);
    camera.jumpTo(to);
    if (Math.abs(step) > 1) return position.set(page);
    position.set(clamp(position.get(), page - 1, page + 1));
    position.set(withTiming(page, GLIDE));
  });

  useLayoutEffect(() => follow(), [page, scene, focus?.x, focus?.y, focus?.w, focus?.h]);
}
