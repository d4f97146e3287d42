import type { Book } from '@textbook/book-text';
import type { Annotation } from '@textbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Segmented, Text } from '@/components/ui';
import type { BookCopy } from '@/features/downloads';
import type { Annotations } from '../marks/useAnnotations';
import { BookmarkList } from './BookmarkList';
import { NoteList } from './NoteList';
import { OutlineList } from './OutlineList';

const tabs = ['outline', 'bookmarks', 'notes'] as const;

interface Props {
  copy: BookCopy;
  book: Book;
  page: number;
  /** The lists are built only while they show. */
  open: boolean;
  annotations: Annotations;
  onJump: (page: number) => void;
  onOpenMark: (mark: Annotation, stray: boolean) => void;
  onEditMark: (mark: Annotation) => void;
  onClose: () => void;
}

/** The book's outline, and the user's bookmarks and notes. */
export function ContentsPanel({
  copy,
  book,
  open,
  onOpenMark,
  onEditMark,
  onClose,
  ...rest
}: Props): ReactNode {
  const shared = { ...rest, layout: book.header };
  const { t } = useTranslation('reader');
  const [tab, setTab] = useState<(typeof tabs)[number]>(
    shared.layout.outline.length > 0 ? 'outline' : 'bookmarks',
  );
  if (!open) return null;

  return (
    <View className="flex-1">
      <View className="gap-3 px-5 pb-2 pt-3">
        <View className="flex-row items-center gap-2">
          <Text role="heading" aria-level={2} variant="book" numberOfLines={2} className="flex-1">
            {copy.title}
          </Text>
          <IconButton icon="close" label={t('contents.close')} onPress={onClose} />
        </View>
        <Segmented
          hideLabel
          label={t('contents.open')}
          options={tabs.map((value) => ({ value, label: t(`contents.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'outline' && <OutlineList {...shared} />}
      {tab === 'bookmarks' && <BookmarkList {...{ ...rest, copy, book }} />}
      {tab === 'notes' && (
        <NoteList
          {...{ copy, book }}
          annotations={rest.annotations}
          onOpen={onOpenMark}
          onEdit={onEditMark}
        />
      )}
    </View>
  );
}
