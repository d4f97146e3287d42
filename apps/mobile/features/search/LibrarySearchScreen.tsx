import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { ScreenProps } from '@/components/navigation';
import { Column, EmptyState, List, Notice, Screen } from '@/components/ui';
import { useAllRecords } from '@/data';
import { useDownloadedBooks } from '@/features/downloads';
import { BookResults } from './BookResults';
import { NoHits } from './NoHits';
import { findInNotes } from './noteHits';
import { QueryBox } from './QueryBox';
import { RecentSearches } from './RecentSearches';
import { useLibrarySearch } from './useLibrarySearch';
import { useQueryInput } from './useQueryInput';
import { useRecentSearches } from './useRecentSearches';
import { useSummary } from './useSummary';

/** One box for every downloaded book and the notes in them. */
export function LibrarySearchScreen({ navigation }: ScreenProps<'LibrarySearch'>): ReactNode {
  const { t } = useTranslation('reader');
  const summarise = useSummary();
  const copies = useDownloadedBooks();
  const annotations = useAllRecords('annotations');
  const input = useQueryInput();
  const results = useLibrarySearch(copies, input);
  const { remember } = useRecentSearches();
  const searched = useMemo(() => results?.books.map(({ book }) => book) ?? [], [results]);

  if (copies.length === 0) {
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

  const notes = results ? findInNotes(annotations, results.query, input.options) : [];
  const rows = (results?.books ?? [])
    .map((row) => ({
      ...row,
      notes: notes.filter(({ note }) => note.materialId === row.copy.materialId),
    }))
    .filter((row) => row.count + row.notes.length > 0);
  const count = rows.reduce((sum, row) => sum + row.count, 0);
  const noteCount = rows.reduce((sum, row) => sum + row.notes.length, 0);
  const titles = results?.skipped.map(({ title }) => title).join(', ');

  return (
    <Screen title={t('library.title')} scroll={false}>
      <Column>
        <QueryBox
          autoFocus
          label={t('library.field')}
          input={input}
          summary={results ? summarise(count, noteCount) : t('library.searching')}
        />
      </Column>
      <List
        data={rows}
        keyExtractor={({ copy }) => copy.materialId}
        gap={20}
        onScrollBeginDrag={Keyboard.dismiss}
        renderItem={({ item }) => (
          <BookResults
            {...item}
            search={{ query: results?.query, ...input.options }}
            onOpen={(params) => {
              if (results) remember(results.query);
              Keyboard.dismiss();
              navigation.navigate('Reader', params);
            }}
          />
        )}
        ListEmptyComponent={
          results ? (
            <NoHits books={searched} input={input} />
          ) : input.query ? null : (
            <RecentSearches invitation={t('library.invitation')} onChoose={input.setTyped} />
          )
        }
        ListFooterComponent={
          <Notice tone="muted" message={titles && t('library.skipped', { titles })} />
        }
        ListFooterComponentStyle={{ paddingTop: 16 }}
      />
    </Screen>
  );
}
