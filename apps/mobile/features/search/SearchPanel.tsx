import type { Book, SearchState } from '@textbook/book-text';
import type { Annotation } from '@textbook/contract';
import { useCallback, useEffect, useMemo, useRef, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type TextInput } from 'react-native';
import { Box, IconButton, Notice, useIsWide } from '@/components/ui';
import type { BookCopy } from '@/features/downloads';
import { countOf, searchStateOf, type HitRef } from './found';
import { HitList } from './HitList';
import { NoHits } from './NoHits';
import { findInNotes } from './noteHits';
import { QueryBox } from './QueryBox';
import { RecentSearches } from './RecentSearches';
import type { BookSearch } from './useBookSearch';
import { useSuggestion } from './useSuggestion';
import { useSummary } from './useSummary';

interface Props {
  book: Book;
  copy: BookCopy;
  search: BookSearch;
  annotations: readonly Annotation[];
  field: Ref<TextInput>;
  onNote: (note: Annotation) => void;
  onClose: () => void;
}

/** The search of one book: the field, and under it recent searches, hits, or why there are none. */
export function SearchPanel(props: Props): ReactNode {
  const { book, copy, search, annotations, field, onNote, onClose } = props;
  const { t } = useTranslation('reader');
  const summarise = useSummary();
  const wide = useIsWide();
  const { input, found } = search;
  const books = useMemo(() => [book], [book]);
  const { setTyped, options } = input;
  const notes = useMemo(
    () => (found ? findInNotes(annotations, found.query, options) : []),
    [annotations, found, options],
  );
  const counts = found && {
    exact: countOf(found, 'exact'),
    near: countOf(found, 'near'),
    notes: notes.length,
  };
  const count = counts ? counts.exact + counts.near + counts.notes : 0;
  const suggestion = useSuggestion(books, annotations, found, options, count);
  const state = searchStateOf(book, copy);
  // Constant, so that the list renders once for each key: with its results, and not before.
  const handlers = useRef({ onNote, onHit: search.openHit });
  useEffect(() => {
    handlers.current = { onNote, onHit: search.openHit };
  });
  const openHit = useCallback((hit: HitRef) => handlers.current.onHit(hit), []);
  const openNote = useCallback((note: Annotation) => handlers.current.onNote(note), []);
  const hasText = state.kind !== 'unavailable';

  // While the first letters are typed. A failure shows when the search itself meets it.
  useEffect(() => void book.prepareSearch().catch(() => undefined), [book]);

  return (
    <Box className="flex-1">
      <Box className="px-5 pt-3">
        <QueryBox
          ref={field}
          label={t('search.inThisBook')}
          input={input}
          summary={counts && summarise(counts)}
          onSubmit={wide ? () => search.step(1) : undefined}
          beside={<IconButton icon="close" label={t('search.close')} onPress={onClose} />}
        />
        <StateNotice state={state} failed={search.failed} />
      </Box>
      {found && count + countOf(found, 'best') > 0 ? (
        <HitList
          layout={book.header}
          {...{ found, notes }}
          suggestion={suggestion}
          current={search.hit}
          onNote={openNote}
          onHit={openHit}
          onQuery={setTyped}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-5 pb-5 pt-1">
          {hasText && state.kind !== 'indexing' && found && (
            <NoHits {...{ books, input, suggestion }} />
          )}
          {hasText && !input.query && (
            <RecentSearches invitation={t('search.invitation')} onChoose={setTyped} />
          )}
        </ScrollView>
      )}
    </Box>
  );
}

function StateNotice({ state, failed }: { state: SearchState; failed: boolean }): ReactNode {
  const { t } = useTranslation('reader');
  if (!failed && state.kind === 'ready') return null;
  return (
    <Box className="pb-2">
      {failed ? (
        <Notice tone="danger" message={t('search.failed')} />
      ) : state.kind === 'unavailable' ? (
        <Notice
          tone="caution"
          title={t('search.unavailable')}
          message={t('search.unavailableWhy')}
        />
      ) : state.kind === 'scanning' ? (
        <Notice message={t('search.scanning', { done: state.done, total: state.total })} />
      ) : (
        <Notice message={t('search.indexing')} />
      )}
    </Box>
  );
}
