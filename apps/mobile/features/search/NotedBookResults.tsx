import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Routes } from '@/components/navigation';
import { Box, Button, Text, useFormats } from '@/components/ui';
import { usePageName } from '@/components/usePageName';
import { useKnownContents, type NotedBook } from '@/features/notes';
import { HitRow } from './HitRow';
import type { NoteHit } from './noteHits';

const NOTES_SHOWN = 5;

interface Props {
  book: NotedBook;
  /** In any book. */
  hits: NoteHit[];
  onOpen: (params: Routes['BookNotes']) => void;
}

/** The hits in the notes of a book that is not on the device. */
export function NotedBookResults({ book: { materialId, title }, hits, onOpen }: Props): ReactNode {
  const { t } = useTranslation('reader');
  const pageName = usePageName();
  const contents = useKnownContents(materialId);
  const formats = useFormats();
  const own = hits.filter(({ note }) => note.materialId === materialId);
  if (own.length === 0) return null;
  return (
    <Box role="group" aria-label={title} className="gap-2">
      <Text role="heading" aria-level={2} variant="book" numberOfLines={2}>
        {title}
      </Text>
      {own.slice(0, NOTES_SHOWN).map(({ note: { id, page }, snippet }) => (
        <HitRow
          key={id}
          place={t('library.note', { place: pageName(contents, page) })}
          snippet={snippet}
          onPress={() => onOpen({ materialId, noteId: id })}
        />
      ))}
      {own.length > NOTES_SHOWN && (
        <Button
          compact
          variant="plain"
          label={t('library.showAll', { total: formats.number(own.length) })}
          onPress={() => onOpen({ materialId })}
        />
      )}
    </Box>
  );
}
