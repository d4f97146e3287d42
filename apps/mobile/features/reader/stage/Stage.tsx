import { useIsFocused } from '@react-navigation/native';
import type { IndexHeader, PageSize, Rect } from '@textbook/book-text';
import { useImperativeHandle, useMemo, useRef, useState, type ReactNode, type Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { usePageName } from '@/components/usePageName';
import type { BookFile } from '@/platform/bookFolder';
import { pdfAbilities } from '@/platform/PdfPage';
import { usePaper } from '../appearance/paper';
import { fitPart } from './camera';
import { PageSheet } from './PageSheet';
import { useCamera } from './useCamera';
import { useCloseUp } from './useCloseUp';
import { useDesktopControls } from './useDesktopControls';
import { useFollow } from './useFollow';
import { useMoveGestures } from './useMoveGestures';
import { useSelectGestures, type Selector } from './useSelectGestures';
import { useTaps, type TapHandlers } from './useTaps';

export interface StageRef {
  zoomBy: (steps: number) => void;
}

interface Props extends TapHandlers {
  file: BookFile;
  layout: IndexHeader;
  page: number;
  /** The part of a page that is to fill the stage. Nothing shows until it is known. */
  partOf: ((page: number) => Rect) | undefined;
  selector: Selector;
  /** A part of the page to keep in view. */
  focus: Rect | undefined;
  /** How much of the stage's foot lies under a sheet. */
  covered: number;
  /** Whether the keyboard is the stage's. */
  inFront: boolean;
  /** Drawn on the page, once that is painted. */
  children: ReactNode;
  ref: Ref<StageRef>;
}

/** Shows one page at a time, and turns touches, the mouse and keys into moves, turns and selections. */
export function Stage({ partOf, ...props }: Props): ReactNode {
  const [viewport, setViewport] = useState<PageSize>();
  return (
    <View
      testID="stage"
      className="flex-1 overflow-hidden bg-black/10"
      onLayout={({ nativeEvent: { layout } }) => {
        // A browser lays out a covered screen with no size.
        if (layout.width > 0 && layout.height > 0) {
          setViewport({ width: layout.width, height: layout.height });
        }
      }}
    >
      {viewport && partOf && <Pages {...props} {...{ viewport, partOf }} />}
    </View>
  );
}

interface PagesProps extends Props {
  viewport: PageSize;
  partOf: (page: number) => Rect;
}

function Pages({ ref, ...props }: PagesProps): ReactNode {
  const { file, layout, page, viewport, covered, selector, focus, onTurn, children } = props;
  const { partOf } = props;
  const { sizes } = layout;
  const view = useRef<View>(null);
  const focused = useIsFocused();
  const paper = usePaper();
  const pageName = usePageName();
  const window = useWindowDimensions();
  const byWidth = window.height < 480 && window.width > window.height;
  const fit = (at: number): { frame: PageSize; crop: Rect } =>
    fitPart(sizes[at - 1] ?? viewport, partOf(at), viewport, byWidth);
  const size = sizes[page - 1] ?? viewport;
  const { x, y, w, h } = partOf(page);
  const scene = useMemo(
    () => ({ viewport, covered, ...fitPart(size, { x, y, w, h }, viewport, byWidth) }),
    [viewport, covered, size, x, y, w, h, byWidth],
  );

  const camera = useCamera(page);
  const closeUp = useCloseUp(camera, scene);
  const zoomBy = useDesktopControls({ view, camera, scene, focus, inFront: props.inFront, onTurn });
  useFollow(camera, scene, page, focus);
  useImperativeHandle(ref, () => ({ zoomBy }));

  const { hold, selecting } = useSelectGestures(camera, scene, selector);
  const { pinch, drag } = useMoveGestures({
    camera,
    scene,
    page,
    pageCount: sizes.length,
    selecting,
    onTurn,
  });
  const onTap = useTaps(camera, scene, props);
  const tap = Gesture.Tap()
    .withTestId('page-tap')
    .maxDistance(10)
    .runOnJS(true)
    .onEnd((event, done) => done && onTap(event, event.pointerType === PointerType.MOUSE));

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, drag), hold, tap)}>
      <View ref={view} collapsable={false} style={{ flex: 1 }}>
        {[page - 1, page, page + 1]
          .filter((at) => sizes[at - 1])
          .map((at) => (
            <PageSheet
              // Where a book has only one view, that stays mounted and the pages pass through it.
              key={pdfAbilities.neighbours ? at : at - page}
              {...{ file, sizes, paper, camera, viewport, focused }}
              {...(at === page ? { frame: scene.frame, crop: scene.crop } : fit(at))}
              name={pageName(layout, at)}
              scanned={layout.scan.total > sizes.length / 2}
              page={at}
              ahead={at - page}
              closeUp={at === page ? closeUp : null}
            >
              {at === page && children}
            </PageSheet>
          ))}
      </View>
    </GestureDetector>
  );
}
