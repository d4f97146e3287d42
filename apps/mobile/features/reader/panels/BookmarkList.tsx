import { chapterOf, printedNumber, type BookLayout } from '@textbook/book-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Icon, IconButton, List, ListCard } from '@/components/ui';
import { usePageName } from '@/components/usePageName';
import { AfterFirstFetch } from '@/features/errors';
import type { Annotations } from '../marks/useAnnotations';

interface Props {
  layout: BookLayout;
  annotations: Annotations;
  onJump: (page: number) => void;
}

export function BookmarkList({ layout, annotations, onJump }: Props): ReactNode {
  const { t } = useTranslation('reader');
  const pageName = usePageName();
  const bookmarks = annotations.all.filter(({ kind }) => kind === 'bookmark');

  return (
    <List
      data={[...new Set(bookmarks.map(({ page }) => page))]}
      keyExtractor={String}
      gap={8}
      ListEmptyComponent={
        <AfterFirstFetch of="own">
          <EmptyState
            icon="bookmark-outline"
            title={t('contents.noBookmarks')}
            message={t('contents.noBookmarksAdvice')}
          />
        </AfterFirstFetch>
      }
      renderItem={({ item: page }) => (
        <ListCard
          title={pageName(layout, page)}
          detail={page > layout.sizes.length ? t('strays.title') : chapterOf(layout, page)?.title}
          leading={<Icon name="bookmark" tone="accent" />}
          onPress={() => onJump(page)}
          action={
            <IconButton
              variant="plain"
              icon="trash-outline"
              label={t('contents.removeBookmark', { page: printedNumber(layout, page) })}
              onPress={() => annotations.toggleBookmark(page)}
            />
          }
        />
      )}
    />
  );
}
