import { Platform } from 'react-native';
import {
  Gesture,
  PointerType,
  type PanGesture,
  type PinchGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp, MAX_ZOOM, panLimits, settle, zoomAbout, type Scene } from './camera';
import { GLIDE, type LiveCamera } from './useCamera';
import type { SelectingDrag } from './useSelectGestures';

/** A swipe turns the page if, carried on for this long, it would cross a quarter of the viewport. */
const MOMENTUM_S = 0.2;
const TURN_SHARE = 0.25;
/** How much of a swipe past the first or last page is followed. */
const RESISTANCE = 0.25;

interface Options {
  camera: LiveCamera;
  scene: Scene;
  page: number;
  pageCount: number;
  selecting: SelectingDrag;
  onTurn: (step: number) => void;
}

/** Pinching, panning and swiping, which follow the fingers on the UI thread. */
export function useMoveGestures(options: Options): { pinch: PinchGesture; drag: PanGesture } {
  const { camera, scene, page, pageCount, onTurn } = options;
  const { startsAt, begin, extend, finish } = options.selecting;
  const { x, y, zoom, position, read, jumpTo, glideTo } = camera;
  const { width } = scene.viewport;
  const mouse = PointerType.MOUSE;
  const pinched = useSharedValue({ x: 0, y: 0, zoom: 1, focusX: 0, focusY: 0 });
  /** One finger often moves before the second lands, so a pinch takes over from a drag. */
  const takenOver = useSharedValue(false);
  const pressed = useSharedValue({ x: 0, y: 0 });
  const dragged = useSharedValue({ x: 0, y: 0, sideways: false, selecting: false });

  const pinch = Gesture.Pinch()
    .withTestId('page-pinch')
    .onStart(({ focalX, focalY }) => {
      takenOver.set(true);
      pinched.set({ ...read(), focusX: focalX, focusY: focalY });
      position.set(withTiming(page, GLIDE));
    })
    .onUpdate(({ scale, focalX, focalY, numberOfPointers }) => {
      // As one finger lifts, the focus leaps to the other.
      if (numberOfPointers === 1) return;
      const start = pinched.get();
      const focus = { x: start.focusX, y: start.focusY };
      const next = zoomAbout(start, clamp(start.zoom * scale, 0.7, MAX_ZOOM), focus, scene);
      jumpTo({ zoom: next.zoom, x: next.x + focalX - focus.x, y: next.y + focalY - focus.y });
    })
    .onEnd(() => glideTo(settle(read(), scene)));

  /** How far a drag has pulled the page aside. A magnified page must start at its edge. */
  const pull = (translationX: number): number => {
    'worklet';
    const start = dragged.get();
    const limit = panLimits(zoom.get(), scene).x[1];
    const atEdge = Math.sign(translationX) * start.x >= limit - 1;
    return start.sideways && atEdge ? translationX : 0;
  };

  const canTurn = (step: number): boolean => {
    'worklet';
    return page + step >= 1 && page + step <= pageCount;
  };

  const drag = Gesture.Pan()
    .withTestId('page-drag')
    .maxPointers(1)
    .minDistance(6)
    .enableTrackpadTwoFingerGesture(Platform.OS === 'ios')
    .onBegin((event) => {
      takenOver.set(false);
      pressed.set({ x: event.x, y: event.y });
    })
    .onStart((event) => {
      const from = pressed.get();
      const byMouse = event.pointerType === mouse;
      const selecting = startsAt(from, byMouse);
      const sideways = Math.abs(event.x - from.x) >= Math.abs(event.y - from.y);
      dragged.set({ x: x.get(), y: y.get(), sideways, selecting });
      if (selecting) scheduleOnRN(begin, from, byMouse);
    })
    .onUpdate((event) => {
      const start = dragged.get();
      if (start.selecting) return scheduleOnRN(extend, { x: event.x, y: event.y });
      if (takenOver.get()) return;
      const moved = { x: start.x + event.translationX, y: start.y + event.translationY };
      const settled = settle({ ...moved, zoom: zoom.get() }, scene);
      x.set(settled.x);
      y.set(settled.y);
      const pulled = pull(event.translationX);
      position.set(page - (pulled / width) * (canTurn(-Math.sign(pulled)) ? 1 : RESISTANCE));
    })
    .onEnd((event, finished) => {
      if (dragged.get().selecting) {
        scheduleOnRN(extend, { x: event.x, y: event.y });
        return scheduleOnRN(finish);
      }
      if (takenOver.get()) return;
      const pulled = pull(event.translationX);
      const step = -Math.sign(pulled);
      const reach = -step * (pulled + event.velocityX * MOMENTUM_S);
      const limits = panLimits(zoom.get(), scene);
      if (finished && reach > width * TURN_SHARE && canTurn(step)) {
        x.set(step * limits.x[1]);
        return scheduleOnRN(onTurn, step);
      }
      position.set(withTiming(page, GLIDE));
      if (!finished) return;
      x.set(withDecay({ velocity: event.velocityX, clamp: limits.x }));
      y.set(withDecay({ velocity: event.velocityY, clamp: limits.y }));
    });

  return { pinch, drag };
}
