import {
  rangeText,
  type Book,
  type Link,
  type PageSize,
  type Point,
  type Rect,
} from '@textbook/book-text';
import { countCharacters, maxLength, pageWordsOf, type Annotation } from '@textbook/contract';
import { useRef, useState, type ReactNode, type Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { QuestionSheet } from '@/features/comments';
import type { BookFile } from '@/platform/bookFolder';
import { AskedPins } from './asked/AskedMarks';
import { passageAt, type AskedPassage } from './asked/askedPassages';
import { useAskedPassages } from './asked/useAskedPassages';
import { linkAt } from './links/links';
import { PageLinks } from './links/PageLinks';
import { useLinks } from './links/useLinks';
import { paperColors } from './marks/colors';
import { Ink, type Tint } from './marks/Ink';
import { PassageSheet } from './marks/PassageSheet';
import {
  boundsOf,
  markAt,
  markBeneath,
  passageOf,
  wordsUnder,
  type Passage,
} from './marks/placement';
import { StrayNotice, StraySheet } from './marks/StraySheet';
import type { Annotations, Draft } from './marks/useAnnotations';
import { usePageMarks } from './marks/usePageMarks';
import { Resting } from './panels/Pane';
import { Handles } from './selection/Handles';
import { Transcript } from './Transcript';
import { useSelection } from './selection/useSelection';
import { columnAt } from './stage/column';
import { Stage, type StageRef } from './stage/Stage';
import { useTrim } from './stage/useTrim';
import { TextView } from './text/TextView';
import type { ViewChoice } from './text/useViewChoice';
import { useNearbyPages } from './useNearbyPages';
import type { Placing } from './usePlace';

interface Props {
  copy: { materialId: string; version: number };
  file: BookFile;
  book: Book;
  place: Placing;
  annotations: Annotations;
  /** Of those on the page, the last that is not passive is kept in view. */
  tints: Tint[];
  /** False while a panel, a dialog or another screen is in front. */
  inFront: boolean;
  /** Each new object opens the sheet of that mark. */
  shownMark: { id: string } | undefined;
  viewChoice: ViewChoice;
  stage: Ref<StageRef>;
  onNote: (draft: Draft) => void;
  onSearch: (query: string) => void;
  onLookUp: (words: string) => void;
  onIdleTap: () => void;
}

/** The page in view with its marks, the selection, and the sheet that acts on either. */
export function MarkedPage(props: Props): ReactNode {
  const { copy, file, book, place, annotations, inFront, stage, onNote, onSearch, onIdleTap } =
    props;
  const { shownMark, onLookUp } = props;
  const { page } = place;
  const { text, textOf } = useNearbyPages(book, page);
  const { marks, strays } = usePageMarks(copy, book, page, text, annotations.all);
  const asked = useAskedPassages(copy, page, text);
  const partOf = useTrim(
    book,
    textOf,
    (at) => asked.isAskedOn(at) || annotations.all.some((mark) => mark.page === at && mark.text),
  );
  const links = useLinks(place);
  const area = useRef<View>(null);
  const window = useWindowDimensions();
  const [foot, setFoot] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);

  const selecting = useSelection(text);
  const [tappedId, setTappedId] = useState(shownMark?.id);
  const [lastShown, setLastShown] = useState(shownMark);
  const tapped = marks.find(({ id }) => id === tappedId);
  const stray = strays.find(({ id }) => id === tappedId);
  const beneath = tapped && markBeneath(marks, tapped);
  const onPage = annotations.all.some(
    (mark) => mark.id === tappedId && Math.min(mark.page, book.pageCount) === page,
  );
  if (shownMark !== lastShown) {
    setLastShown(shownMark);
    setTappedId(shownMark?.id);
  } else if (tappedId && (!onPage || selecting.drag)) setTappedId(undefined);
  const selected = text && selecting.range ? passageOf(text, selecting.range) : undefined;
  const target = tapped ?? (selecting.offered ? selected : undefined);

  function dismiss(): void {
    selecting.clear();
    setTappedId(undefined);
  }

  /** While words are selected, a tap only ends that. On the open mark, it opens the one beneath. */
  function tap(under: Annotation | undefined, link?: Link): boolean {
    const mark = selected ? undefined : (under === tapped && beneath) || under;
    const busy = Boolean(mark ?? target ?? stray);
    selecting.clear();
    setTappedId(mark?.id);
    if (link && !busy) links.follow(link);
    return busy || link !== undefined;
  }

  function tapPage(point: Point, size: PageSize, crop: Rect): boolean {
    const passage = passageAt({ passages: asked.passages, marks, size, crop }, point);
    if (!passage)
      return tap(markAt(marks, point, size, crop), linkAt(text?.links ?? [], point, size));
    openAsked(passage);
    return true;
  }

  function openAsked(passage: AskedPassage): void {
    dismiss();
    asked.open(passage);
  }

  function wordsOf({ passage, rects }: Passage): string {
    if (text && selecting.range) return rangeText(text, selecting.range);
    if (pageWordsOf({ passage, rects })) return '';
    const cutShort = countCharacters(passage ?? '') >= maxLength.passage;
    return (text && cutShort && wordsUnder(text, rects)) || (passage ?? '');
  }

  const flowing = props.viewChoice.view === 'text';
  const covered = tapped || selecting.offered ? Math.max(0, foot + sheetHeight - window.height) : 0;
  const tints: Tint[] = [
    ...props.tints,
    { name: 'asked', rects: asked.opened?.rects ?? [], color: paperColors.quote, passive: true },
    { name: 'tapped', rects: tapped?.rects ?? [], color: paperColors.selection },
    { name: 'selection', rects: selected?.rects ?? [], color: paperColors.selection },
  ];
  const leading = tints.filter(({ passive, rects }) => !passive && rects.length > 0).at(-1);

  return (
    <>
      <StrayNotice {...{ copy, strays }} onShow={setTappedId} />
      <View
        ref={area}
        className="flex-1"
        onLayout={() =>
          area.current?.measureInWindow((_x, y, _width, height) => setFoot(y + height))
        }
      >
        <Resting veiled={flowing} className="flex-1">
          <Stage
            ref={flowing ? null : stage}
            {...{ file, page, partOf, covered, onIdleTap }}
            inFront={inFront && !flowing}
            layout={book.header}
            selector={selecting}
            focus={selecting.drag ? undefined : (boundsOf(leading?.rects ?? []) ?? links.target)}
            columnAt={(point) => text && columnAt(text, point)}
            onTurn={place.turn}
            onTap={tapPage}
          >
            {!flowing && (
              <>
                {text && <Transcript text={text} />}
                <Ink text={text} marks={marks} tints={tints} />
                {text && <PageLinks layout={book.header} text={text} onFollow={links.follow} />}
                <AskedPins passages={asked.passages} marks={marks} onOpen={openAsked} />
                <Handles handles={selecting.grips} />
              </>
            )}
          </Stage>
        </Resting>
        {flowing && (
          <TextView
            ref={stage}
            {...{ book, page, text, marks, tints, selecting, covered, inFront, onIdleTap }}
            materialId={copy.materialId}
            asked={asked.passages}
            onOpenAsked={openAsked}
            onTap={tap}
            target={links.target}
            onLink={links.follow}
            onTurn={place.turn}
            onShowPage={() => props.viewChoice.choose('page')}
          />
        )}
      </View>
      {target && inFront && (
        <PassageSheet
          {...{ copy, page, target, annotations, onNote, onSearch, onLookUp }}
          layout={book.header}
          words={wordsOf(target)}
          onNext={beneath && (() => setTappedId(beneath.id))}
          onHeight={setSheetHeight}
          onClose={dismiss}
        />
      )}
      {asked.opened && inFront && (
        <QuestionSheet questions={asked.opened.questions} onClose={() => asked.open(undefined)} />
      )}
      {stray && inFront && (
        <StraySheet
          {...{ copy, book, strays, annotations, onNote }}
          mark={stray}
          onShow={setTappedId}
          onJump={place.jump}
          onClose={dismiss}
        />
      )}
    </>
  );
}
