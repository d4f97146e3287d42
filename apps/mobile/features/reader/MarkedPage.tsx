import { rangeText, type Book } from '@textbook/book-text';
import type { Annotation } from '@textbook/contract';
import { useCallback, useMemo, useState, type ReactNode, type Ref } from 'react';
import { useResolved } from '@/components/useResolved';
import type { BookFile } from '@/platform/bookFolder';
import { paperColors } from './marks/colors';
import { Ink, type Tint } from './marks/Ink';
import { PassageSheet } from './marks/PassageSheet';
import { boundsOf, followWords, markAt, passageOf } from './marks/placement';
import type { Annotations, Draft } from './marks/useAnnotations';
import { Resting } from './panels/Pane';
import { Handles } from './selection/Handles';
import { Transcript } from './Transcript';
import { useSelection } from './selection/useSelection';
import { Stage, type StageRef } from './stage/Stage';
import { TextView } from './text/TextView';
import type { ViewChoice } from './text/useViewChoice';
import type { Placing } from './usePlace';

/** About how far the sheet reaches above the bar that it covers. */
const SHEET_OVERLAP = 220;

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
  const { value: text } = useResolved(useCallback(() => book.page(page), [book, page]));
  const marks = useMemo(
    () =>
      annotations.all
        .filter((mark) => mark.page === page && mark.kind !== 'bookmark')
        .map((mark) => (text ? followWords(mark, text) : mark)),
    [annotations.all, page, text],
  );

  const selecting = useSelection(text);
  const [tappedId, setTappedId] = useState(shownMark?.id);
  const [lastShown, setLastShown] = useState(shownMark);
  const tapped = marks.find(({ id }) => id === tappedId);
  if (shownMark !== lastShown) {
    setLastShown(shownMark);
    setTappedId(shownMark?.id);
  } else if (tappedId && (!tapped || selecting.drag)) setTappedId(undefined);
  const selected = text && selecting.range ? passageOf(text, selecting.range) : undefined;
  const target = tapped ?? (selecting.offered ? selected : undefined);

  function dismiss(): void {
    selecting.clear();
    setTappedId(undefined);
  }

  /** While words are selected, a tap only ends that. */
  function tap(under: Annotation | undefined): boolean {
    const mark = selected ? undefined : under;
    selecting.clear();
    setTappedId(mark?.id);
    return Boolean(mark ?? target);
  }

  const flowing = props.viewChoice.view === 'text';
  const covered = tapped || selecting.offered ? SHEET_OVERLAP : 0;
  const tints: Tint[] = [
    ...props.tints,
    { name: 'tapped', rects: tapped?.rects ?? [], color: paperColors.selection },
    { name: 'selection', rects: selected?.rects ?? [], color: paperColors.selection },
  ];
  const leading = tints.filter(({ passive, rects }) => !passive && rects.length > 0).at(-1);

  return (
    <>
      <Resting veiled={flowing} className="flex-1">
        <Stage
          ref={flowing ? null : stage}
          {...{ file, page, covered, onIdleTap }}
          inFront={inFront && !flowing}
          sizes={book.header.sizes}
          selector={selecting}
          focus={selecting.drag ? undefined : boundsOf(leading?.rects ?? [])}
          onTurn={place.turn}
          onTap={(point, size) => tap(markAt(marks, point, size))}
        >
          {!flowing && (
            <>
              {text && <Transcript text={text} />}
              <Ink text={text} marks={marks} tints={tints} />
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
          onTap={tap}
          onTurn={place.turn}
          onShowPage={() => props.viewChoice.choose('page')}
        />
      )}
      {target && inFront && (
        <PassageSheet
          {...{ copy, page, target, annotations, onNote, onSearch, onLookUp }}
          words={
            text && selecting.range ? rangeText(text, selecting.range) : (target.passage ?? '')
          }
          onClose={dismiss}
        />
      )}
    </>
  );
}
