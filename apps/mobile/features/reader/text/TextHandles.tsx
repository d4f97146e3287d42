import { fromFlowed, type Point, type TextRange } from '@textbook/book-text';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { paperColors } from '../marks/colors';
import { handlesOf, type Handle } from '../selection/selection';
import type { FlowLayout } from './useFlowLayout';
import type { TextSelector } from './useTextGestures';
import type { TextScroll } from './useTextScroll';

const KNOB = 14;
const TARGET = 44;

interface Props {
  range: TextRange;
  layout: FlowLayout;
  selector: TextSelector;
  scroll: TextScroll;
}

/** The two ends of a selection. Each has a gesture of its own, so that the text still scrolls. */
export function TextHandles({ range, layout, ...moving }: Props): ReactNode {
  const [handles, setHandles] = useState<Handle[]>([]);
  useLayoutEffect(() => {
    const place = (): void => setHandles(handlesOf(layout.measure({ range }), range));
    place();
    return layout.subscribe(place);
  }, [layout, range]);
  return handles.map((handle) => <Knob key={handle.end} handle={handle} {...moving} />);
}

function Knob(props: Pick<Props, 'selector' | 'scroll'> & { handle: Handle }): ReactNode {
  const { handle, selector, scroll } = props;
  const [tip, root] = [fromFlowed(handle.tip), fromFlowed(handle.root)];
  /** From the screen to the view. The knob moves under the finger, so its own points will not do. */
  const shift = useSharedValue<Point>({ x: 0, y: 0 });
  const middle = { x: tip.x, y: (tip.y + root.y) / 2 };

  const drag = Gesture.Pan()
    .withTestId(`${handle.end}-handle-drag`)
    .minDistance(0)
    .runOnJS(true)
    .onBegin(({ absoluteX, absoluteY }) => {
      shift.set({ x: middle.x - absoluteX, y: middle.y - scroll.top() - absoluteY });
    })
    .onStart(() => selector.begin(middle, handle.end))
    .onUpdate(({ absoluteX, absoluteY }) =>
      selector.extend({
        x: absoluteX + shift.get().x,
        y: absoluteY + shift.get().y + scroll.top(),
      }),
    )
    .onEnd(selector.finish);

  // The target leans away from the text, so that the two of a short word stay apart.
  const top = handle.end === 'start' ? middle.y - TARGET : middle.y;
  const paint = { position: 'absolute', backgroundColor: paperColors.handle } as const;
  return (
    <GestureDetector gesture={drag}>
      <View
        testID={`${handle.end}-handle`}
        collapsable={false}
        style={{
          position: 'absolute',
          left: tip.x - TARGET / 2,
          top,
          width: TARGET,
          height: TARGET,
        }}
      >
        <View
          style={{
            ...paint,
            left: TARGET / 2 - 1,
            top: Math.min(tip.y, root.y) - top,
            width: 2,
            height: Math.abs(tip.y - root.y),
          }}
        />
        <View
          style={{
            ...paint,
            left: (TARGET - KNOB) / 2,
            top: tip.y - top - (handle.end === 'start' ? KNOB - 2 : 2),
            width: KNOB,
            height: KNOB,
            borderRadius: KNOB,
          }}
        />
      </View>
    </GestureDetector>
  );
}
