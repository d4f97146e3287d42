import { chapterOf, printedNumber, type Book } from '@textbook/book-text';
import type { Annotation } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Icon, IconButton, List, ListCard } from '@/components/ui';
import { usePageName } from '@/components/usePageName';
import { AfterFirstFetch } from '@/features/errors';
import type { Annotations } from '../marks/useAnnotations';
import { useStrayRemark, type BookVersion } from '../marks/usePageMarks';

interface Props {
  copy: BookVersion;
  book: Book;
  annotations: Annotations;
  onJump: (page: number) => void;
}

export function BookmarkList(props: Props): ReactNode {
  const { t } = useTranslation('reader');
  const bookmarks = props.annotations.all.filter(({ kind }) => kind === 'bookmark');

  return (
    <List
      data={bookmarks.filter(({ page }, at) => page !== bookmarks[at - 1]?.page)}
      keyExtractor={({ id }) => id}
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
      renderItem={({ item }) => <Bookmark {...props} mark={item} />}
    />
  );
}

function Bookmark({
  copy,
  book,
  annotations,
  mark,
  onJump,
}: Props & { mark: Annotation }): ReactNode {
  const { t } = useTranslation('reader');
  const pageName = usePageName();
  const remark = useStrayRemark(copy, book, mark);
  const [layout, page] = [book.header, mark.page];
  return (
    <ListCard
      title={pageName(layout, page)}
      detail={remark ?? chapterOf(layout, page)?.title}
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
  );
}
