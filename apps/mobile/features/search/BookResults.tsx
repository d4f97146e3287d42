import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Routes } from '@/components/navigation';
import { Box, Button, Text, useFormats } from '@/components/ui';
import { usePageName } from '@/components/usePageName';
import { HitRow } from './HitRow';
import type { NoteHit } from './noteHits';
import type { BookResult } from './useLibrarySearch';

const NOTES_SHOWN = 2;

type Props = BookResult & {
  notes: NoteHit[];
  /** What the reader needs to run the same search. */
  search: Pick<Routes['Reader'], 'query' | 'wholeWord'>;
  onOpen: (params: Routes['Reader']) => void;
};

/** A book's first few hits, among the results of the whole library. */
export function BookResults({
  copy,
  book,
  list,
  count,
  hits,
  notes,
  search,
  onOpen,
}: Props): ReactNode {
  const { t } = useTranslation('reader');
  const formats = useFormats();
  const pageName = usePageName();
  const { materialId } = copy;
  const shownNotes = notes.slice(0, NOTES_SHOWN);
  const total = count + notes.length;

  return (
    <Box role="group" aria-label={copy.title} className="gap-2">
      <Box className="flex-row items-baseline gap-3">
        <Text role="heading" aria-level={2} variant="book" numberOfLines={2} className="flex-1">
          {copy.title}
        </Text>
        <Text variant="label" tone="muted">
          {formats.number(total)}
        </Text>
      </Box>
      {shownNotes.map(({ note: { id, page }, snippet }) => (
        <HitRow
          key={id}
          place={t('library.note', { place: pageName(book.header, page) })}
          snippet={snippet}
          onPress={() => onOpen({ materialId, page, noteId: id })}
        />
      ))}
      {hits.map(({ index, page, snippet }) => (
        <HitRow
          key={index}
          place={pageName(book.header, page)}
          snippet={snippet}
          onPress={() => onOpen({ materialId, page, ...search, list, hit: index })}
        />
      ))}
      {total > shownNotes.length + hits.length && (
        <Button
          compact
          variant="plain"
          label={t('library.showAll', { total: formats.number(total) })}
          onPress={() => onOpen({ materialId, ...search })}
        />
      )}
    </Box>
  );
}
