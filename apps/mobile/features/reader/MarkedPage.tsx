import { rangeText, type Book } from '@textbook/book-text';
import { useCallback, useMemo, useState, type ReactNode, type Ref } from 'react';
import { useResolved } from '@/components/useResolved';
import type { BookFile } from '@/platform/bookFolder';
import { paperColors } from './marks/colors';
import { Ink, type Tint } from './marks/Ink';
import { PassageSheet } from './marks/PassageSheet';
import { boundsOf, followWords, markAt, passageOf } from './marks/placement';
import type { Annotations, Draft } from './marks/useAnnotations';
import { Handles } from './selection/Handles';
import { Transcript } from './Transcript';
import { useSelection } from './selection/useSelection';
import { Stage, type StageRef } from './stage/Stage';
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

  const tints: Tint[] = [
    ...props.tints,
    { name: 'tapped', rects: tapped?.rects ?? [], color: paperColors.selection },
    { name: 'selection', rects: selected?.rects ?? [], color: paperColors.selection },
  ];
  const leading = tints.filter(({ passive, rects }) => !passive && rects.length > 0).at(-1);

  return (
    <>
      <Stage
        ref={stage}
        {...{ file, page, inFront, onIdleTap }}
        sizes={book.header.sizes}
        selector={selecting}
        focus={selecting.drag ? undefined : boundsOf(leading?.rects ?? [])}
        covered={tapped || selecting.offered ? SHEET_OVERLAP : 0}
        onTurn={place.turn}
        onTap={(point, size) => {
          const mark = selected ? undefined : markAt(marks, point, size);
          selecting.clear();
          setTappedId(mark?.id);
          return Boolean(mark ?? target);
        }}
      >
        {text && <Transcript text={text} />}
        <Ink text={text} marks={marks} tints={tints} />
        <Handles handles={selecting.grips} />
      </Stage>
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
