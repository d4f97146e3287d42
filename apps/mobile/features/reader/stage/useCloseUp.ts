import { useMemo, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { CloseUp } from '@/platform/pdf/types';
import { pdfAbilities } from '@/platform/PdfPage';
import { visibleRegion, type Camera, type Scene } from './camera';
import type { LiveCamera } from './useCamera';

const REST_MS = 90;
const wanted = pdfAbilities.closeUps;

function createRestTimer(onRest: (camera: Camera) => void): (camera: Camera) => void {
  let timeout: ReturnType<typeof setTimeout>;
  return (camera) => {
    clearTimeout(timeout);
    timeout = setTimeout(() => onRest(camera), REST_MS);
  };
}

/** The part of a magnified page that is in view, each time the camera comes to rest. */
export function useCloseUp({ x, y, zoom }: LiveCamera, scene: Scene): CloseUp | null {
  const [resting, setResting] = useState<Camera | null>(null);
  const [moved] = useState(() =>
    createRestTimer((camera) => setResting(camera.zoom > 1.02 ? camera : null)),
  );

  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get(), zoom: zoom.get() }),
    (camera) => {
      if (wanted) scheduleOnRN(moved, camera);
    },
    [x, y, zoom, moved],
  );

  return useMemo(
    () => resting && { zoom: resting.zoom, region: visibleRegion(resting, scene) },
    [resting, scene],
  );
}
