import { underlineSide, type PageText, type Rect, type Side } from '@textbook/book-text';
import type { Annotation } from '@textbook/contract';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui';
import { usePaper } from '../appearance/paper';
import { usePageBox } from '../stage/pageBox';
import { Upright } from '../stage/Upright';
import { colorOf, paperColors } from './colors';
import { placePins } from './placement';

const PIN = 20;
/** Keeps the words legible on Android 9 and older, which cannot blend. */
const MARKER_ALPHA = 'a0';
/** At full strength, a marker would be as bright as the print on a night page. */
const NIGHT_STRENGTH = 0.55;

const borders = {
  top: 'borderTopWidth',
  right: 'borderRightWidth',
  bottom: 'borderBottomWidth',
  left: 'borderLeftWidth',
} satisfies Record<Side, keyof ViewStyle>;

/** Something other than a mark that is picked out on the page: a hit, a quote or the selection. */
export interface Tint {
  name: string;
  rects: readonly Rect[];
  color: string;
  ring?: string;
  /** Not worth moving the page for. */
  passive?: boolean;
}

interface Props {
  text: PageText | undefined;
  marks: readonly Annotation[];
  tints: readonly Tint[];
}

/** All that is drawn over a page's words. It blends like a marker, so the print keeps its colour. */
export function Ink({ text, marks, tints }: Props): ReactNode {
  const { frame, crop } = usePageBox();
  const { dark } = usePaper();
  const fill = (color: string): ViewStyle => ({
    backgroundColor: color,
    opacity: dark ? NIGHT_STRENGTH : 1,
  });
  /** Lines are as heavy as the print that they go with. */
  const lineFor = ({ w, h }: Rect): number =>
    Math.max(1, Math.min(w * frame.width, h * frame.height) / 14);

  function styleOf(mark: Annotation, rect: Rect): ViewStyle {
    if (mark.kind !== 'underline') return fill(colorOf(mark) + MARKER_ALPHA);
    return {
      borderColor: colorOf(mark),
      [borders[text ? underlineSide(text, rect) : 'bottom']]: lineFor(rect),
    };
  }

  return (
    <>
      <View
        pointerEvents="none"
        style={{ position: 'absolute', inset: 0, mixBlendMode: dark ? 'screen' : 'multiply' }}
      >
        {marks.flatMap((mark) =>
          mark.rects.map((rect, index) => (
            <Box key={mark.id + index} name={mark.kind} rect={rect} style={styleOf(mark, rect)} />
          )),
        )}
        {tints.flatMap(({ name, rects, color }) =>
          rects.map((rect, index) => (
            <Box key={name + index} name={name} rect={rect} style={fill(color)} />
          )),
        )}
      </View>
      {tints.flatMap(({ name, rects, ring }) =>
        (ring ? rects : []).map((rect, index) => (
          <Box
            key={name + index}
            rect={rect}
            grow={2.5 * lineFor(rect)}
            style={{ borderColor: ring, borderWidth: 1.5 * lineFor(rect), borderRadius: 4 }}
          />
        )),
      )}
      {placePins(marks, frame, crop).map(({ note, at }) => (
        <Upright key={note.id} at={at} size={PIN}>
          <View
            testID="note-pin"
            className="flex-1 items-center justify-center rounded-md"
            style={{
              backgroundColor: colorOf({ ...note, kind: 'note' }),
              boxShadow: '0 1px 2px #0005',
            }}
          >
            <Icon name="reader-outline" size={14} color={paperColors.pinInk} />
          </View>
        </Upright>
      ))}
    </>
  );
}

interface BoxProps {
  name?: string;
  rect: Rect;
  grow?: number;
  style: ViewStyle;
}

function Box({ name, rect: { x, y, w, h }, grow = 0, style }: BoxProps): ReactNode {
  const { width, height } = usePageBox().frame;
  return (
    <View
      testID={name && `ink-${name}`}
      pointerEvents="none"
      style={{
        position: 'absolute',
        left: x * width - grow,
        top: y * height - grow,
        width: w * width + 2 * grow,
        height: h * height + 2 * grow,
        ...style,
      }}
    />
  );
}
