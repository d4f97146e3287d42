import type { Rect } from '@textbook/book-text';
import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Platform, Text, View, type TextProps, type TextStyle } from 'react-native';
import { advancesOf, placeCharacters, wordsOf, type Line } from './placeCharacters';
import { SCRIPT_SCALE, type MeasuredTextProps, type TextSpan } from './types';

/** The system's own, which have true italics and every script. */
export const typefaces =
  Platform.OS === 'ios'
    ? { serif: 'Charter', sans: 'System', mono: 'Menlo' }
    : { serif: 'serif', sans: 'sans-serif', mono: 'monospace' };

/** Where a view is inside another. The renderer answers at once. */
export function frameIn(view: View, outer: View): Rect | undefined {
  let frame: Rect | undefined;
  view.measureLayout(outer, (x, y, w, h) => (frame = { x, y, w, h }));
  return frame;
}

const PLAIN = '0123456789+-−=()abcdefghijklmnoprstuvwxyzABDEGHIJKLMNOPRTUW ';
const RAISED = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻᴬᴮᴰᴱᴳᴴᴵᴶᴷᴸᴹᴺᴼᴾᴿᵀᵁᵂ ';

/** A phone cannot lift a span off its line, so a superscript takes Unicode's raised letters. */
function settable(
  span: TextSpan,
  fontSize: number,
): Omit<TextSpan, 'style'> & { style: TextStyle } {
  if (!span.script) return span;
  const raised = span.text.split('').map((unit) => RAISED[PLAIN.indexOf(unit)]);
  if (span.script === 'super' && raised.every(Boolean)) return { ...span, text: raised.join('') };
  return { ...span, style: { ...span.style, fontSize: fontSize * SCRIPT_SCALE } };
}

/** Android takes a text's direction from its first letter alone. */
const DIRECTION_MARKS = { ltr: '\u200e', rtl: '\u200f' };
const MAX_FONT_SCALE = 2;

/** Text that the system sets, and that can tell where each of its characters is. */
export function MeasuredText({ ref, font, rtl, ...props }: MeasuredTextProps): ReactNode {
  const spans = props.spans.map((span) => settable(span, font.fontSize));
  const text = spans.map((span) => span.text).join('');
  const direction = rtl ? 'rtl' : 'ltr';
  const lines = useRef<Line[]>([]);
  const [ruled, setRuled] = useState<{ setting: string; advances: number[] }>();
  const [lineHeight, setLineHeight] = useState<number>();
  // The height of a line shows a change of the system's text size too.
  const setting = [font.fontFamily, font.fontSize, lineHeight, text].join();
  const advances = ruled?.setting === setting ? ruled.advances : undefined;

  useImperativeHandle(ref, () => ({
    boxes: (width) =>
      advances ? placeCharacters(lines.current, [0, ...advances], rtl, width).slice(1) : [],
  }));

  return (
    <>
      <Text
        testID="flowed-text"
        accessible
        role={props.heading ? 'heading' : undefined}
        accessibilityLanguage={props.language || undefined}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={{ ...font, writingDirection: direction, textAlign: rtl ? 'right' : 'left' }}
        onTextLayout={({ nativeEvent }) => {
          lines.current = nativeEvent.lines;
          setLineHeight(Math.round(nativeEvent.lines[0]?.height ?? 0));
          props.onMeasured();
        }}
      >
        {DIRECTION_MARKS[direction]}
        {spans.map(({ text: words, style, testID, onPress }, index) => (
          <Text key={index} role={onPress && 'link'} {...{ style, testID, onPress }}>
            {words}
          </Text>
        ))}
      </Text>
      {lineHeight !== undefined && !advances && (
        <Ruler
          {...{ spans, font, text }}
          key={setting}
          onTextLayout={({ nativeEvent }) => {
            const widths = nativeEvent.lines.map(({ width }) => width);
            setRuled({ setting, advances: advancesOf(text, widths) });
            props.onMeasured();
          }}
        />
      )}
    </>
  );
}

interface RulerProps extends Pick<TextProps, 'onTextLayout'> {
  spans: readonly { text: string; style: TextStyle }[];
  text: string;
  font: TextStyle;
}

/** Out of sight: a space, and then each word on a line of its own, in the type that it has. */
function Ruler({ spans, text, font, onTextLayout }: RulerProps): ReactNode {
  const starts = new Set(wordsOf(text).map(({ start }) => start));
  let offset = 0;
  const broken: ReactNode[] = [];
  for (const [index, span] of spans.entries()) {
    let words = '';
    for (const unit of span.text.split('')) {
      words += (starts.has(offset++) ? '\n' : '') + unit.trim();
    }
    broken.push(
      <Text key={index} style={span.style}>
        {words}
      </Text>,
    );
  }
  return (
    <View aria-hidden pointerEvents="none" style={{ position: 'absolute', width: 600, opacity: 0 }}>
      <Text
        testID="ruler"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        // As low as can be, since iOS gives even a hidden text a bitmap of its size.
        style={{ ...font, lineHeight: 1 }}
        onTextLayout={onTextLayout}
      >
        {'\u00a0'}
        {broken}
      </Text>
    </View>
  );
}
