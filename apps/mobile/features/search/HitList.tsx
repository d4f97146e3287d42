import type { BookLayout, OutlineEntry } from '@textbook/book-text';
import type { Annotation } from '@textbook/contract';
import {
  memo,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, VirtualizedList } from 'react-native';
import { Box, GUTTER, useTextScale } from '@/components/ui';
import { useResolved } from '@/components/useResolved';
import { usePageName, type PageName } from '@/components/usePageName';
import type { Found, HitRef, Snippets } from './found';
import { HitRow, hitRowHeight } from './HitRow';
import { BestMatches, ChapterFilter, Offers } from './ListHead';
import type { NoteHit } from './noteHits';
import { headingHeights, SectionHeading } from './SectionHeading';
import { countRows, indexOfHit, rowAt, sectionsOf, type PlacedRow } from './sections';

const GAP = 8;

interface Props {
  layout: BookLayout;
  found: Found;
  notes: NoteHit[];
  suggestion: string | null;
  current: HitRef | null;
  onHit: (hit: HitRef) => void;
  onNote: (note: Annotation) => void;
  onQuery: (query: string) => void;
}

/** The best matches, and under them every hit. Its cost does not grow with their number. */
export const HitList = memo(Rows);

function Rows({
  layout,
  found,
  notes,
  suggestion,
  current,
  onHit,
  onNote,
  onQuery,
}: Props): ReactNode {
  const { t } = useTranslation('reader');
  const pageName = usePageName();
  const list = useRef<VirtualizedList<PlacedRow | undefined>>(null);
  const inView = useRef({ top: 0, height: 0 });
  const headHeight = useRef(0);
  const textScale = useTextScale();
  const heights = { ...headingHeights(textScale), row: hitRowHeight(textScale) + GAP };

  const groups = useMemo(
    () => ({ exact: found.exact.hits.groups(), near: found.near.hits.groups() }),
    [found],
  );
  const all = [...groups.exact, ...groups.near];
  const [wanted, setChapter] = useState<OutlineEntry | null>(null);
  // A filter never hides all that a new query finds.
  const chapter = all.some((group) => group.chapter === wanted) ? wanted : null;
  const [opened, setOpened] = useState<{ found: Found; unfolded: boolean }>();
  const unfolded = opened?.found === found ? opened.unfolded : all.every(({ listing }) => listing);
  const sections = sectionsOf({
    groups,
    chapter,
    unfolded,
    notes: notes.length,
    bookTitle: t('search.inBook'),
  });

  function placed(index: number): PlacedRow | undefined {
    const row = rowAt(sections, index, heights);
    return row && { ...row, offset: headHeight.current + row.offset };
  }

  const scrollTo = (offset: number): void =>
    list.current?.scrollToOffset({ offset, animated: false });
  useEffect(() => {
    if (inView.current.top > 0) scrollTo(0);
  }, [found.query]);

  const keepInView = useEffectEvent((hit: HitRef) => {
    const index = indexOfHit(sections, hit.list, hit.index);
    const row = index < 0 ? undefined : placed(index);
    const { top, height } = inView.current;
    if (!row || (row.offset + row.length > top && row.offset < top + height)) return;
    scrollTo(Math.max(0, row.offset - height / 3));
  });
  useEffect(() => {
    if (current) keepInView(current);
  }, [current]);

  function renderRow({ section, place }: PlacedRow): ReactNode {
    if (place < 0) {
      const toggle = (): void => setOpened({ found, unfolded: !unfolded });
      return <SectionHeading {...{ section, unfolded }} onToggle={toggle} />;
    }
    if (!('list' in section)) {
      const { note, snippet } = notes[place] ?? {};
      const name = note && pageName(layout, note.page);
      return note && <HitRow place={name ?? ''} snippet={snippet} onPress={() => onNote(note)} />;
    }
    const index = section.first + place;
    const snippets = found[section.list];
    return (
      <BookHit
        {...{ snippets, index, layout, pageName }}
        current={current?.list === section.list && current.index === index}
        list={section.list}
        onHit={onHit}
      />
    );
  }

  return (
    <VirtualizedList
      ref={list}
      testID="hits"
      data={sections}
      ListHeaderComponent={
        <View onLayout={({ nativeEvent }) => (headHeight.current = nativeEvent.layout.height)}>
          <Offers forms={found.forms} {...{ suggestion, onQuery }} />
          <BestMatches {...{ layout, found, current, onHit }} />
          <ChapterFilter {...{ groups, chapter }} onChoose={setChapter} />
        </View>
      }
      getItemCount={countRows}
      getItem={(_sections, index) => placed(index)}
      getItemLayout={(_sections, index) => {
        const { offset = 0, length = 0 } = placed(index) ?? {};
        return { index, offset, length };
      }}
      keyExtractor={(_row, index) => String(index)}
      renderItem={({ item }) => (
        <Box style={{ height: item?.length }}>{item && renderRow(item)}</Box>
      )}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={2}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER }}
      onLayout={({ nativeEvent }) => (inView.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (inView.current.top = nativeEvent.contentOffset.y)}
    />
  );
}

interface BookHitProps {
  snippets: Snippets;
  index: number;
  layout: BookLayout;
  pageName: PageName;
  current: boolean;
  list: HitRef['list'];
  onHit: (hit: HitRef) => void;
}

/** The list renders all its rows again at each step of a scroll. */
const BookHit = memo(function BookHit({
  snippets,
  list,
  index,
  layout,
  pageName,
  current,
  onHit,
}: BookHitProps): ReactNode {
  const { value } = useResolved(
    useCallback(() => (snippets.peek(index) ? undefined : snippets.load(index)), [snippets, index]),
  );
  return (
    <HitRow
      place={pageName(layout, snippets.hits.pageOf(index))}
      current={current}
      snippet={value ?? snippets.peek(index)}
      onPress={() => onHit({ list, index })}
    />
  );
});
