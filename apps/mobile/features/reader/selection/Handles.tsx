import { rangeHandles, type Caret, type PageText } from '@textbook/book-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { paperColors } from '../marks/colors';
import { usePageBox } from '../stage/pageBox';
import { Upright } from '../stage/Upright';
import type { Selecting } from './useSelection';

const TARGET = 44;
const KNOB = 12;
/** Each target leans away from the text, so that the two of a short word stay apart. */
const LEAN = 14;
const STEM = 1;

/** The two grips of a selection. */
export function Handles({ text, selecting }: { text: PageText; selecting: Selecting }): ReactNode {
  const carets = selecting.range && rangeHandles(text, selecting.range);
  if (!carets) return null;
  return (['start', 'end'] as const).map((end) => (
    <Handle key={end} end={end} caret={carets[end]} selecting={selecting} />
  ));
}

interface HandleProps {
  end: 'start' | 'end';
  caret: Caret;
  selecting: Selecting;
}

function Handle({ end, caret: { top, bottom }, selecting }: HandleProps): ReactNode {
  const { frame, zoom } = usePageBox();
  const grabbed = useSharedValue({ x: 0, y: 0, fingerX: 0, fingerY: 0 });
  const [tip, root] = end === 'start' ? [top, bottom] : [bottom, top];
  const outward = { x: Math.sign(tip.x - root.x), y: Math.sign(tip.y - root.y) };

  // Claims the touch as it lands, before the page can take it for a tap or a long press.
  const claim = Gesture.LongPress().minDuration(0).runOnJS(true);
  const drag = Gesture.Pan()
    .withTestId(`handle-${end}`)
    .minDistance(0)
    .runOnJS(true)
    .onBegin(({ absoluteX, absoluteY }) => {
      const middle = { x: (top.x + bottom.x) / 2, y: (top.y + bottom.y) / 2 };
      grabbed.set({ ...middle, fingerX: absoluteX, fingerY: absoluteY });
    })
    .onStart(() => selecting.grab(end))
    .onUpdate(({ absoluteX, absoluteY }) => {
      const { x, y, fingerX, fingerY } = grabbed.get();
      selecting.extend({
        x: x + (absoluteX - fingerX) / (frame.width * zoom.get()),
        y: y + (absoluteY - fingerY) / (frame.height * zoom.get()),
      });
    })
    .onEnd(selecting.finish);

  /** A square of this side, `distance` outward from the tip of the caret. */
  const square = (side: number, distance: number) =>
    ({
      position: 'absolute',
      left: TARGET + outward.x * distance - side / 2,
      top: TARGET + outward.y * distance - side / 2,
      width: side,
      height: side,
    }) as const;

  return (
    <>
      <View
        pointerEvents="none"
        style={{
          position: 'absolute',
          left: Math.min(top.x, bottom.x) * frame.width - STEM / 2,
          top: Math.min(top.y, bottom.y) * frame.height - STEM / 2,
          width: Math.abs(top.x - bottom.x) * frame.width + STEM,
          height: Math.abs(top.y - bottom.y) * frame.height + STEM,
          backgroundColor: paperColors.handle,
        }}
      />
      <Upright at={tip} size={2 * TARGET}>
        <View
          style={[
            square(KNOB, KNOB / 2),
            { borderRadius: KNOB, backgroundColor: paperColors.handle },
          ]}
        />
        <GestureDetector gesture={Gesture.Simultaneous(claim, drag)}>
          <View testID={`${end}-handle`} collapsable={false} style={square(TARGET, LEAN)} />
        </GestureDetector>
      </Upright>
    </>
  );
}
