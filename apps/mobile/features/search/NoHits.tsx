import type { Book } from '@textbook/book-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components/ui';
import type { QueryInput } from './useQueryInput';

interface Props {
  books: readonly Book[];
  input: QueryInput;
  suggestion: string | null;
}

/** Says that nothing was found, and what to try. */
export function NoHits({ books, input, suggestion }: Props): ReactNode {
  const { t } = useTranslation('reader');
  const { query, options } = input;
  const unread = books.some(
    ({ searchState: { kind } }) => kind === 'scanning' || kind === 'indexing',
  );
  const advice = options.wholeWord ? 'search.noneWholeWord' : 'search.noneAdvice';
  return (
    <EmptyState
      icon="search"
      tone="muted"
      title={t(unread ? 'search.noneYet' : 'search.none', { query })}
      message={t(unread ? 'search.noneYetAdvice' : advice)}
    >
      {suggestion ? (
        <Button
          label={t('search.suggestion', { word: suggestion })}
          onPress={() => input.setTyped(suggestion)}
        />
      ) : null}
    </EmptyState>
  );
}
