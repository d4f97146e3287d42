import type { BookLayout } from '@textbook/book-text';
import type { Annotation } from '@textbook/contract';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showMenu } from '@/components/modals';
import { EmptyState } from '@/components/ui';
import { usePageName } from '@/components/usePageName';
import { contentsOf, NoteBrowser } from '@/features/notes';
import type { Annotations } from '../marks/useAnnotations';

interface Props {
  title: string;
  layout: BookLayout;
  annotations: Annotations;
  onOpen: (mark: Annotation) => void;
  onEdit: (mark: Annotation) => void;
}

/** Every highlight, underline and note of the book, to open, edit or delete. */
export function NoteList({ title, layout, annotations, onOpen, onEdit }: Props): ReactNode {
  const { t } = useTranslation('reader');
  const pageName = usePageName();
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
      {...{ title, contents, onOpen }}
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
