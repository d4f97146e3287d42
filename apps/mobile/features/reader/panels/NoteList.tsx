import type { Book } from '@textbook/book-text';
import type { Annotation } from '@textbook/contract';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showMenu } from '@/components/modals';
import { EmptyState, Text } from '@/components/ui';
import { usePageName } from '@/components/usePageName';
import type { BookCopy } from '@/features/downloads';
import { contentsOf, NoteBrowser } from '@/features/notes';
import type { Annotations } from '../marks/useAnnotations';
import { isStray, useStrayRemark, useVersions } from '../marks/usePageMarks';

interface Props {
  copy: BookCopy;
  book: Book;
  annotations: Annotations;
  onOpen: (mark: Annotation, stray: boolean) => void;
  onEdit: (mark: Annotation) => void;
}

/** Every highlight, underline and note of the book, to open, edit or delete. */
export function NoteList({ copy, book, annotations, onOpen, onEdit }: Props): ReactNode {
  const { t } = useTranslation('reader');
  const pageName = usePageName();
  const { replaced } = useVersions(copy);
  const layout = book.header;
  const contents = useMemo(() => contentsOf(layout), [layout]);

  const showOptions = (mark: Annotation): void =>
    showMenu({
      title: pageName(layout, mark.page),
      actions: [
        {
          icon: 'create-outline',
          label: t(mark.text ? 'marks.editNote' : 'marks.addNote'),
          onPress: () => onEdit(mark),
        },
        {
          icon: 'trash-outline',
          label: t('delete', { ns: 'common' }),
          destructive: true,
          onPress: () => annotations.remove(mark),
        },
      ],
    });

  return (
    <NoteBrowser
      title={copy.title}
      contents={contents}
      remark={replaced ? (mark) => <StrayRemark {...{ copy, book, mark }} /> : undefined}
      onOpen={async (mark) => onOpen(mark, replaced && (await isStray(book, mark)))}
      annotations={annotations.all}
      onOptions={showOptions}
      empty={
        <EmptyState
          icon="create-outline"
          title={t('contents.noNotes')}
          message={t('contents.noNotesAdvice')}
        />
      }
    />
  );
}

function StrayRemark({
  copy,
  book,
  mark,
}: Pick<Props, 'copy' | 'book'> & { mark: Annotation }): ReactNode {
  const remark = useStrayRemark(copy, book, mark);
  return (
    remark && (
      <Text variant="caption" weight="medium" tone="caution">
        {remark}
      </Text>
    )
  );
}
