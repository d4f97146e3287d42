import {
  flowPage,
  fromFlowed,
  overlaps,
  rangeRects,
  rangesIn,
  toFlowed,
  type Block,
  type Book,
  type Link,
  type PageStructure,
  type PageText,
  type Point,
  type Rect,
} from '@textbook/book-text';
import type { Annotation } from '@textbook/contract';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { GUTTER } from '@/components/ui';
import { usePageName } from '@/components/usePageName';
import { useShortcuts } from '@/platform/useShortcuts';
import type { Paper } from '../appearance/paper';
import { AskedLine } from '../asked/AskedMarks';
import type { AskedPassage } from '../asked/askedPassages';
import type { Tint } from '../marks/Ink';
import type { Selecting } from '../selection/useSelection';
import { linkLayers, markLayers, tintLayers, type Layer } from './layers';
import { NoteCard, PageEnd } from './pageParts';
import { LargePicture, PictureBlock } from './PictureBlock';
import { TextBlock } from './TextBlock';
import { TextHandles } from './TextHandles';
import { gapBefore, type Typography } from './typography';
import { useEdgeScroll } from './useEdgeScroll';
import { useFlowLayout, type FlowLayout } from './useFlowLayout';
import { useReveal } from './useReveal';
import { useTextGestures, type TextSelector } from './useTextGestures';
import { useTextScroll } from './useTextScroll';

/** The longest line, in multiples of the text's size. */
const MEASURE = 38;
/** The share of the width, at each side, where a tap moves a screenful. */
const EDGE = 0.15;
const ARROW_STEP = 120;
/** How far, in points, a tap may miss a mark. */
const MARK_REACH = 5;

export interface TextPageProps {
  materialId: string;
  book: Book;
  page: number;
  text: PageText & PageStructure;
  marks: readonly Annotation[];
  /** The last that is not passive is kept in view, and without one, `target`. */
  tints: readonly Tint[];
  target?: Rect;
  asked: readonly AskedPassage[];
  selecting: Selecting;
  typography: Typography;
  paper: Paper;
  /** How much of the view's foot lies under a sheet. */
  covered: number;
  inFront: boolean;
  /** Gets every tap first, with the mark that it means. Returns whether it was taken. */
  onTap: (mark: Annotation | undefined) => boolean;
  onOpenAsked: (passage: AskedPassage) => void;
  onIdleTap: () => void;
  onTurn: (step: number) => void;
  onLink: (link: Link) => void;
  onShowPage: () => void;
}

function markAt(layers: readonly Layer[], layout: FlowLayout, at: Point): Annotation | undefined {
  if (layers.length === 0) return undefined;
  const flowed = layout.measure({ y: at.y });
  return layers.findLast((layer) =>
    rangeRects(flowed, layer).some(({ x, y, w, h }) => {
      const [near, far] = [fromFlowed({ x, y }), fromFlowed({ x: x + w, y: y + h })];
      return Math.max(near.x - at.x, at.x - far.x, near.y - at.y, at.y - far.y) <= MARK_REACH;
    }),
  )?.mark;
}

/** One page's blocks in a column that scrolls, with its marks, hits and selection on their words. */
export function TextPage(props: TextPageProps): ReactNode {
  const { book, page, text, marks, tints, selecting, typography, paper, covered, onTurn } = props;
  const { t } = useTranslation('textView');
  const pageName = usePageName();
  const { header } = book;
  const [enlarged, setEnlarged] = useState<Block>();
  const picture = { materialId: props.materialId, page, text, marks, tints };
  const content = useRef<View>(null);
  const layout = useFlowLayout(text.text, content);
  const scroll = useTextScroll(typography, layout.changed);

  const flowed = useMemo(() => flowPage(text, header.bodySize), [text, header]);
  const links = useMemo(() => linkLayers(text, text.links, paper), [text, paper]);
  const marked = useMemo(() => markLayers(text, marks, paper), [text, marks, paper]);
  const layers = [...links, ...marked, ...tintLayers(text, tints, paper)];
  const leading = tints.findLast(({ passive, rects }) => !passive && rects.length > 0);
  const sought = [...marked, ...layers.filter(({ name }) => name === leading?.name)];
  // A running head shows only where the reader would miss it: under a mark, or the current hit.
  const blocks = flowed.filter(
    (block) => block.kind !== 'margin' || sought.some((layer) => overlaps(layer, block)),
  );
  const blockRef = useReveal({
    ...{ text, blocks, layout, scroll, covered },
    rects: selecting.drag ? undefined : (leading?.rects ?? (props.target && [props.target])),
  });

  const around = ({ y }: Point): PageText => layout.measure({ y, range: selecting.range });
  const onText: TextSelector = {
    begin: (point, hold) => selecting.begin(toFlowed(point), hold, around(point)),
    extend: (point) => selecting.extend(toFlowed(point), layout.measure({ y: point.y })),
    finish: selecting.finish,
  };
  const selector = useEdgeScroll(onText, scroll, covered);

  function moveOn(direction: number, distance?: number): void {
    if (!scroll.step(direction, distance)) onTurn(direction);
  }
  const { gesture, pull, onPress } = useTextGestures({
    content,
    selector,
    onTurn,
    onTap(point, byMouse) {
      if (props.onTap(markAt(marked, layout, point)) || byMouse) return;
      const across = point.x / (layout.frameOf(content.current)?.w ?? NaN);
      if (across < EDGE || across > 1 - EDGE) moveOn(across < EDGE ? -1 : 1);
      else props.onIdleTap();
    },
  });
  useShortcuts(
    props.inFront
      ? {
          PageDown: () => moveOn(1),
          PageUp: () => moveOn(-1),
          ArrowDown: () => moveOn(1, ARROW_STEP),
          ArrowUp: () => moveOn(-1, ARROW_STEP),
        }
      : {},
  );
  const pulled = useAnimatedStyle(() => ({ transform: [{ translateX: pull.get() }] }));

  const askedEnds = useMemo(
    () =>
      props.asked.map(({ rects }) => Math.max(1, ...rangesIn(text, rects).map(({ end }) => end))),
    [props.asked, text],
  );
  /** The passages that were asked about and end in a block. */
  function askedAt(index: number): ReactNode {
    return props.asked
      .filter(
        (_, at) => blocks.findLastIndex(({ start }) => start < (askedEnds[at] ?? 0)) === index,
      )
      .map((passage) => (
        <AskedLine key={passage.id} {...{ passage, paper }} onOpen={props.onOpenAsked} />
      ));
  }

  /** The notes whose words end in a block. Those without words are before the first, at -1. */
  function notesAt(index: number): ReactNode {
    return marks
      .filter((note) => {
        const ends = marked.filter(({ mark }) => mark === note).map(({ end }) => end);
        const last = Math.max(-1, ...ends);
        return note.text && blocks.findLastIndex(({ start }) => start < last) === index;
      })
      .map((note) => (
        <NoteCard key={note.id} {...{ note, paper }} onPress={() => props.onTap(note)} />
      ));
  }

  return (
    <>
      <ScrollView {...scroll.props} tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <Pressable
            ref={content}
            testID="text-view"
            accessible={false}
            tabIndex={-1}
            collapsable={false}
            onPress={onPress}
            className="grow items-center web:cursor-text web:outline-none"
          >
            <Animated.View
              role="article"
              testID={`text-page-${page}`}
              aria-label={pageName(header, page)}
              style={[
                {
                  width: '100%',
                  maxWidth: MEASURE * typography.size + 2 * GUTTER,
                  padding: GUTTER,
                  paddingBottom: GUTTER + covered,
                },
                pulled,
              ]}
            >
              {notesAt(-1)}
              {askedAt(-1)}
              {blocks.map((block, index) => {
                const own = layers.filter((layer) => overlaps(layer, block));
                return (
                  <View
                    key={flowed.indexOf(block)}
                    ref={blockRef(block)}
                    collapsable={false}
                    style={{ marginTop: gapBefore(block, blocks[index - 1], typography) }}
                  >
                    {block.kind === 'picture' ? (
                      <PictureBlock
                        {...{ ...picture, block, paper }}
                        onOpen={() => setEnlarged(block)}
                        scale={typography.size / header.bodySize}
                        onShowPage={props.onShowPage}
                      />
                    ) : (
                      <TextBlock
                        {...{ block, typography, paper, layout }}
                        styles={text.styles}
                        layers={own}
                        language={header.language}
                        onLink={own.some(({ link }) => link) ? props.onLink : undefined}
                      />
                    )}
                    {notesAt(index)}
                    {askedAt(index)}
                  </View>
                );
              })}
              <PageEnd
                paper={paper}
                label={blocks.length > 0 ? pageName(header, page) : t('nothing')}
                onShowPage={blocks.length > 0 ? undefined : props.onShowPage}
                onReadOn={page < book.pageCount ? () => onTurn(1) : undefined}
              />
            </Animated.View>
          </Pressable>
        </GestureDetector>
        {selecting.range && (
          <TextHandles range={selecting.range} {...{ layout, selector, scroll }} />
        )}
      </ScrollView>
      {enlarged && (
        <LargePicture {...picture} block={enlarged} onClose={() => setEnlarged(undefined)} />
      )}
    </>
  );
}
