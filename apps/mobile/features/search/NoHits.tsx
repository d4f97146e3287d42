import { suggestAmong, type Book } from '@textbook/book-text';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components/ui';
import type { QueryInput } from './useQueryInput';

/** The first suggestion counts every word of a book, so it waits for a pause in the typing. */
const PAUSE_MS = 250;

/** Says that nothing was found, and offers the nearest word that is in one of the books. */
export function NoHits({ books, input }: { books: readonly Book[]; input: QueryInput }): ReactNode {
  const { t } = useTranslation('reader');
  const { query, options } = input;
  const [offer, setOffer] = useState<{ query: string; word: string | null }>();

  useEffect(() => {
    if (!query) return;
    const timeout = setTimeout(async () => {
      setOffer({ query, word: await suggestAmong(books, query, options).catch(() => null) });
    }, PAUSE_MS);
    return () => clearTimeout(timeout);
  }, [books, query, options]);

  const word = offer?.query === query && offer.word;
  return (
    <EmptyState
      icon="search"
      tone="muted"
      title={t('search.none', { query })}
      message={t(options.wholeWord ? 'search.noneWholeWord' : 'search.noneAdvice')}
    >
      {word ? (
        <Button label={t('search.suggestion', { word })} onPress={() => input.setTyped(word)} />
      ) : null}
    </EmptyState>
  );
}
