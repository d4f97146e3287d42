import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Routes, ScreenProps } from '@/components/navigation';
import { Box, Column, EmptyState, List, Notice, Screen } from '@/components/ui';
import { useAllRecords } from '@/data';
import { useDownloadedBooks } from '@/features/downloads';
import { useNotedBooks } from '@/features/notes';
import { BookResults } from './BookResults';
import { BestHeading, Offers } from './ListHead';
import { NoHits } from './NoHits';
import { NotedBookResults } from './NotedBookResults';
import { findInNotes } from './noteHits';
import { PassageCard } from './PassageCard';
import { QueryBox } from './QueryBox';
import { RecentSearches } from './RecentSearches';
import { useLibrarySearch } from './useLibrarySearch';
import { useQueryInput } from './useQueryInput';
import { useRecentSearches } from './useRecentSearches';
import { useSuggestion } from './useSuggestion';
import { useSummary } from './useSummary';

/** One box for every downloaded book, and for the user's notes in any book. */
export function LibrarySearchScreen({ navigation }: ScreenProps<'LibrarySearch'>): ReactNode {
  const { t } = useTranslation('reader');
  const summarise = useSummary();
  const copies = useDownloadedBooks();
  const annotations = useAllRecords('annotations');
  const input = useQueryInput();
  const results = useLibrarySearch(copies, input);
  const { remember } = useRecentSearches();
  const searched = useMemo(() => results?.books.map(({ book }) => book) ?? [], [results]);
  const noted = useNotedBooks();
  const notes = results ? findInNotes(annotations, results.query, input.options) : [];
  const rows = (results?.books ?? [])
    .map((row) => ({
      ...row,
      notes: notes.filter(({ note }) => note.materialId === row.copy.materialId),
    }))
    .filter((row) => row.count + row.notes.length > 0);
  const count = rows.reduce((sum, row) => sum + row.count, 0);
  const suggestion = useSuggestion(
    searched,
    annotations,
    results,
    input.options,
    count + notes.length,
  );
  const search = { query: results?.query, ...input.options };

  function open(params: Routes['Reader'], screen: 'Reader' | 'BookNotes' = 'Reader'): void {
    if (results) remember(results.query);
    Keyboard.dismiss();
    navigation.navigate(screen, params);
  }

  if (copies.length + noted.length === 0) {
    const toLibrary = (): void => navigation.popTo('Tabs', { screen: 'Library' });
    return (
      <Screen title={t('library.title')}>
        <EmptyState
          icon="cloud-download-outline"
          title={t('library.noBooks')}
          message={t('library.noBooksAdvice')}
          action={{ label: t('library.toLibrary'), onPress: toLibrary }}
        />
      </Screen>
    );
  }

  const titles = results?.skipped.map(({ title }) => title).join(', ');

  return (
    <Screen title={t('library.title')} scroll={false}>
      <Column>
        <QueryBox
          autoFocus
          label={t('library.field')}
          input={input}
          summary={
            results
              ? summarise({ exact: count, near: 0, notes: notes.length })
              : t('library.searching')
          }
        />
      </Column>
      <List
        data={rows}
        keyExtractor={({ copy }) => copy.materialId}
        gap={20}
        onScrollBeginDrag={Keyboard.dismiss}
        renderItem={({ item }) => <BookResults {...item} search={search} onOpen={open} />}
        ListHeaderComponent={
          results && results.best.length + rows.length > 0 ? (
            <Box className="gap-2 pb-5">
              <Offers forms={results.forms} suggestion={suggestion} onQuery={input.setTyped} />
              {results.best.length > 0 && <BestHeading without={[]} />}
              {results.best.map(({ copy: { materialId, title }, book, passage, index }) => (
                <PassageCard
                  key={`${materialId} ${index}`}
                  layout={book.header}
                  passage={passage}
                  bookTitle={title}
                  onPress={() =>
                    open({ materialId, page: passage.page, ...search, list: 'best', hit: index })
                  }
                />
              ))}
            </Box>
          ) : null
        }
        ListEmptyComponent={
          results ? (
            results.best.length + notes.length > 0 ? null : (
              <NoHits books={searched} {...{ input, suggestion }} />
            )
          ) : input.query ? null : (
            <RecentSearches invitation={t('library.invitation')} onChoose={input.setTyped} />
          )
        }
        ListFooterComponent={
          <Box className="gap-5">
            {noted.map((book) => (
              <NotedBookResults
                key={book.materialId}
                book={book}
                hits={notes}
                onOpen={(params) => open(params, 'BookNotes')}
              />
            ))}
            <Notice tone="muted" message={titles && t('library.skipped', { titles })} />
          </Box>
        }
        ListFooterComponentStyle={{ paddingTop: 16 }}
      />
    </Screen>
  );
}
