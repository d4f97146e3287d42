import type { BookLayout } from '@textbook/book-text';
import type { Annotation } from '@textbook/contract';
import {
  memo,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, VirtualizedList } from 'react-native';
import { GUTTER, Text, useFormats, useTextScale } from '@/components/ui';
import { useResolved } from '@/components/useResolved';
import type { Found } from './found';
import { HitRow, hitRowHeight } from './HitRow';
import type { NoteHit } from './noteHits';
import { countRows, indexOfRow, rowAt, type PlacedRow, type Section } from './sections';
import { usePageName } from './usePageName';

const GAP = 8;

/** `first` is the index of the section's first hit in the book. The notes' section has none. */
type HitSection = Section & { first?: number };

interface Props {
  layout: BookLayout;
  found: Found;
  notes: NoteHit[];
  current: number | null;
  onHit: (index: number) => void;
  onNote: (note: Annotation) => void;
}

/** Every hit by chapter, after the matching notes. Its cost does not grow with their number. */
export const HitList = memo(Rows);

function Rows({ layout, found, notes, current, onHit, onNote }: Props): ReactNode {
  const { t } = useTranslation('reader');
  const pageName = usePageName();
  const list = useRef<VirtualizedList<PlacedRow<HitSection> | undefined>>(null);
  const inView = useRef({ top: 0, height: 0 });
  const textScale = useTextScale();
  const heights = { heading: 18 + Math.ceil(20 * textScale), row: hitRowHeight(textScale) + GAP };

  const sections = useMemo<HitSection[]>(() => {
    const untitled = notes.length > 0 ? t('search.inBook') : null;
    return [
      ...(notes.length > 0 ? [{ title: t('search.inNotes'), count: notes.length }] : []),
      ...found.results
        .groups()
        .map(({ chapter, ...group }) => ({ ...group, title: chapter?.title ?? untitled })),
    ];
  }, [found, notes.length, t]);

  const scrollTo = (offset: number): void =>
    list.current?.scrollToOffset({ offset, animated: false });
  useEffect(() => {
    if (inView.current.top > 0) scrollTo(0);
  }, [found.query]);

  const keepInView = useEffectEvent((hit: number) => {
    const row = rowAt(sections, indexOfRow(sections, notes.length + hit), heights);
    const { top, height } = inView.current;
    if (!row || (row.offset + row.length > top && row.offset < top + height)) return;
    scrollTo(Math.max(0, row.offset - height / 3));
  });
  useEffect(() => {
    if (current !== null) keepInView(current);
  }, [current]);

  function renderRow({ section, place }: PlacedRow<HitSection>): ReactNode {
    if (place < 0) return <Heading {...section} />;
    if (section.first === undefined) {
      const { note, snippet } = notes[place] ?? {};
      const name = note && pageName(layout, note.page);
      return note && <HitRow place={name ?? ''} snippet={snippet} onPress={() => onNote(note)} />;
    }
    const index = section.first + place;
    const name = pageName(layout, found.results.pageOf(index));
    return <BookHit {...{ found, index, name, onHit }} current={index === current} />;
  }

  return (
    <VirtualizedList
      ref={list}
      testID="hits"
      data={sections}
      getItemCount={countRows}
      getItem={(_sections, index) => rowAt(sections, index, heights)}
      getItemLayout={(_sections, index) => {
        const { offset = 0, length = 0 } = rowAt(sections, index, heights) ?? {};
        return { index, offset, length };
      }}
      keyExtractor={(_row, index) => String(index)}
      renderItem={({ item }) => (
        <View style={{ height: item?.length }}>{item && renderRow(item)}</View>
      )}
      initialNumToRender={10}
      windowSize={2}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER }}
      onLayout={({ nativeEvent }) => (inView.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (inView.current.top = nativeEvent.contentOffset.y)}
    />
  );
}

function Heading({ title, count }: Section): ReactNode {
  const formats = useFormats();
  return (
    <View className="flex-row gap-3 pt-2.5">
      <Text
        role="heading"
        aria-level={3}
        variant="label"
        weight="semibold"
        numberOfLines={1}
        className="flex-1"
      >
        {title}
      </Text>
      <Text variant="label" tone="muted">
        {formats.number(count)}
      </Text>
    </View>
  );
}

type BookHitProps = Pick<Props, 'found' | 'onHit'> & {
  index: number;
  name: string;
  current: boolean;
};

function BookHit({ found, index, name, current, onHit }: BookHitProps): ReactNode {
  const { value } = useResolved(
    useCallback(() => (found.peek(index) ? undefined : found.load(index)), [found, index]),
  );
  const snippet = value ?? found.peek(index);
  return <HitRow place={name} snippet={snippet} current={current} onPress={() => onHit(index)} />;
}
