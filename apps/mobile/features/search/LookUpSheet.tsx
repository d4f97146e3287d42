import type { Book, MatchOptions, Passage } from '@textbook/book-text';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/sheets';
import { Button, Notice, Text } from '@/components/ui';
import { useResolved } from '@/components/useResolved';
import { BestHeading } from './ListHead';
import { PassageCard } from './PassageCard';

interface Props {
  book: Book;
  words: string;
  options: MatchOptions;
  /** `index` is the passage's place among the best matches. */
  onPassage: (passage: Passage, index: number) => void;
  onSearch: () => void;
  onClose: () => void;
}

/** Where the book explains some selected words, shown over the page that is being read. */
export function LookUpSheet({
  book,
  words,
  options,
  onPassage,
  onSearch,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation('reader');
  const [showsAll, setShowsAll] = useState(false);
  const { value: best, failed } = useResolved(
    useCallback(async () => (await book.search(words, options)).best(), [book, words, options]),
  );
  // A sheet that opens at its full height does not jump.
  if (!best && !failed) return null;
  const passages = best?.passages ?? [];

  return (
    <Sheet title={t('lookUp.title', { words })} onClose={onClose}>
      {failed && <Notice tone="danger" message={t('search.failed')} />}
      {best && passages.length === 0 && <Text tone="muted">{t('lookUp.none')}</Text>}
      {best && best.without.length > 0 && <BestHeading without={best.without} />}
      {passages.slice(0, showsAll ? undefined : 1).map((passage, index) => (
        <PassageCard
          key={passage.page}
          onSheet
          layout={book.header}
          passage={passage}
          onPress={() => onPassage(passage, index)}
        />
      ))}
      {!showsAll && passages.length > 1 && (
        <Button variant="secondary" label={t('lookUp.more')} onPress={() => setShowsAll(true)} />
      )}
      <Button variant="plain" icon="search" label={t('lookUp.search')} onPress={onSearch} />
    </Sheet>
  );
}
