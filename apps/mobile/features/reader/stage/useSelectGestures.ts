import type { Point } from '@textbook/book-text';
import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';
import { shownSize, toPage, type Scene } from './camera';
import { gripAt, type Grip } from './grips';
import type { LiveCamera } from './useCamera';

const HOLD_MS = 350;

/** Makes a selection out of points of the page. */
export interface Selector {
  /** False on a page without text. */
  enabled: boolean;
  grips: readonly Grip[];
  begin: (point: Point, hold: 'word' | 'caret' | Grip['end']) => void;
  extend: (point: Point) => void;
  finish: () => void;
}

/** A drag that selects and moves nothing. Its points are the viewport's. */
export interface SelectingDrag {
  /** Whether a drag from here is one. It runs on the UI thread. */
  startsAt: (point: Point, byMouse: boolean) => boolean;
  begin: (point: Point, byMouse: boolean) => void;
  extend: (point: Point) => void;
  finish: () => void;
}

/** A selection is made by a long press, a drag of the mouse, or a drag of one of its handles. */
export function useSelectGestures(
  { read }: LiveCamera,
  scene: Scene,
  selector: Selector,
): { hold: PanGesture; selecting: SelectingDrag } {
  const { enabled, grips } = selector;
  const gripUnder = (point: Point, byMouse: boolean): Grip | undefined => {
    'worklet';
    const camera = read();
    return gripAt(grips, toPage(point, camera, scene), shownSize(camera, scene), byMouse);
  };

  const selecting: SelectingDrag = {
    startsAt: (point, byMouse) => {
      'worklet';
      return enabled && (byMouse || gripUnder(point, byMouse) !== undefined);
    },
    begin: (point, byMouse) =>
      selector.begin(
        toPage(point, read(), scene),
        gripUnder(point, byMouse)?.end ?? (byMouse ? 'caret' : 'word'),
      ),
    extend: (point) => selector.extend(toPage(point, read(), scene)),
    finish: selector.finish,
  };

  const hold = Gesture.Pan()
    .withTestId('page-hold')
    .enabled(enabled)
    .maxPointers(1)
    .activateAfterLongPress(HOLD_MS)
    .runOnJS(true)
    .onStart((event) => selecting.begin(event, event.pointerType === PointerType.MOUSE))
    .onUpdate(selecting.extend)
    .onEnd(selecting.finish);

  return { hold, selecting };
}
