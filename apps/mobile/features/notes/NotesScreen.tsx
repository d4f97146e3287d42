import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/modals';
import { useGoBack, type ScreenProps } from '@/components/navigation';
import { EmptyState, Screen } from '@/components/ui';
import { useAccount, useRecords } from '@/data';
import { attempt } from '@/features/errors';
import { useContents } from './contents';
import { NoteBrowser } from './NoteBrowser';
import { isNote, useBookDetails } from './useNotedBooks';

/** A book's highlights and notes, whole, to be read without the book. */
export function NotesScreen({ route }: ScreenProps<'BookNotes'>): ReactNode {
  const { materialId, noteId } = route.params;
  const { t } = useTranslation(['library', 'common']);
  const account = useAccount();
  const goBack = useGoBack();
  const { title } = useBookDetails()(materialId);
  const annotations = useRecords('annotations', materialId);
  const contents = useContents(materialId);

  async function deleteAll(): Promise<void> {
    const confirmed = await confirm({
      title: t('notes.deleteTitle', { title }),
      message: t('notes.deleteMessage'),
      confirmLabel: t('common:delete'),
      icon: 'trash',
      destructive: true,
    });
    if (confirmed && (await attempt(account.remove('annotations', ...annotations)))) goBack();
  }

  const deleteAction = {
    icon: 'trash-outline',
    label: t('notes.delete'),
    onPress: deleteAll,
  } as const;
  return (
    <Screen
      title={t('notes.title')}
      subline={title}
      actions={annotations.some(isNote) ? [deleteAction] : []}
      scroll={false}
    >
      <NoteBrowser
        {...{ title, contents, annotations }}
        currentId={noteId}
        empty={<EmptyState icon="create-outline" title={t('notes.none')} />}
      />
    </Screen>
  );
}
