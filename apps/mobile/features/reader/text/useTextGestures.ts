import type { Point } from '@textbook/book-text';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { Gesture, PointerType, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useScrollLock } from '@/platform/useScrollLock';
import { GLIDE } from '../stage/useCamera';
import type { Selector } from '../stage/useSelectGestures';

const HOLD_MS = 350;
/** A swipe turns the page if, carried on for this long, it would go this many points. */
const MOMENTUM_S = 0.2;
const TURN_DISTANCE = 90;
/** How much of a swipe the text follows. */
const FOLLOWED = 0.4;

/** Its points are the text's own, from its top left. */
export type TextSelector = Pick<Selector, 'begin' | 'extend' | 'finish'>;

interface Options {
  content: RefObject<View | null>;
  selector: TextSelector;
  onTurn: (step: number) => void;
  onTap: (point: Point, byMouse: boolean) => void;
}

interface TextGestures {
  gesture: ComposedGesture;
  /** How far a swipe has pulled the text aside. */
  pull: SharedValue<number>;
  /** For a press that no picture, note or link has taken. */
  onPress: () => void;
}

/** A long press or the mouse selects, and a swipe turns the page. Up and down is the scroll view's. */
export function useTextGestures({ content, selector, onTurn, onTap }: Options): TextGestures {
  const mouse = PointerType.MOUSE;
  const pull = useSharedValue(0);
  const pressed = useSharedValue({ x: 0, y: 0, byMouse: false });
  const dragged = useSharedValue(false);
  const holding = useSharedValue(false);
  useScrollLock(content, () => holding.get());

  function begin(): void {
    const { x, y, byMouse } = pressed.get();
    dragged.set(true);
    holding.set(true);
    selector.begin({ x, y }, byMouse ? 'caret' : 'word');
  }
  const { extend } = selector;
  function finish(): void {
    holding.set(false);
    selector.finish();
  }

  const hold = Gesture.Pan()
    .withTestId('text-hold')
    .maxPointers(1)
    .activateAfterLongPress(HOLD_MS)
    .runOnJS(true)
    .onBegin(({ x, y, pointerType }) => {
      pressed.set({ x, y, byMouse: pointerType === mouse });
      dragged.set(false);
    })
    // Passed by name they would be compiled into worklets, and the mouse's drag would get copies.
    .onStart(() => begin())
    .onUpdate(extend)
    .onEnd(() => finish());

  const mouseDrag = Gesture.Pan()
    .minDistance(4)
    .onTouchesDown(({ pointerType }, state) => {
      if (pointerType !== mouse) state.fail();
    })
    .onStart(() => scheduleOnRN(begin))
    .onUpdate(({ x, y }) => scheduleOnRN(extend, { x, y }))
    .onEnd(() => scheduleOnRN(finish));

  const swipe = Gesture.Pan()
    .withTestId('text-swipe')
    .maxPointers(1)
    .activeOffsetX([-16, 16])
    .failOffsetY([-12, 12])
    .onStart(() => dragged.set(true))
    .onUpdate(({ translationX }) => pull.set(translationX * FOLLOWED))
    .onEnd(({ translationX, velocityX }, finished) => {
      const step = -Math.sign(translationX);
      const reach = -step * (translationX + velocityX * MOMENTUM_S);
      if (finished && reach > TURN_DISTANCE) scheduleOnRN(onTurn, step);
      pull.set(withTiming(0, GLIDE));
    });

  return {
    gesture: Gesture.Race(mouseDrag, hold, swipe),
    pull,
    onPress() {
      // A browser ends a drag of the mouse with a click.
      const { x, y, byMouse } = pressed.get();
      if (!dragged.get()) onTap({ x, y }, byMouse);
    },
  };
}
