import { useNavigation } from '@react-navigation/native';
import type { Material } from '@textbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, showMenu, type MenuAction } from '@/components/modals';
import { selectRecord, useAccount } from '@/data';
import { useDownloads, useRemoveDownloads, type Download } from '@/features/downloads';
import { toastError } from '@/features/errors';
import { deleteMaterial, ReplaceDialog } from '@/features/materials';
import { useNotedBooks } from '@/features/notes';
import { MoveDialog } from './MoveDialog';
import { deleteSubject } from './organise';
import { SubjectDialog } from './SubjectDialog';
import type { LibraryBook, LibrarySubject } from './subjects';

export interface LibraryMenus {
  /** Whichever dialog is open, for the screen to render. */
  dialog: ReactNode;
  addSubject(): void;
  forSubject(subject: LibrarySubject): void;
  forBook(book: LibraryBook, from: LibrarySubject, download: Download): void;
}

export function useLibraryMenus(subjects: LibrarySubject[]): LibraryMenus {
  const { t } = useTranslation(['library', 'common']);
  const account = useAccount();
  const navigation = useNavigation();
  const removeDownloads = useRemoveDownloads();
  const downloads = useDownloads();
  const noted = useNotedBooks();
  const [dialog, open] = useState<ReactNode>(null);
  const onClose = (): void => open(null);

  async function confirmAndDelete(subject: LibrarySubject): Promise<void> {
    const confirmed = await confirm({
      title: t('subject.deleteTitle', { name: subject.name }),
      message: t('subject.deleteMessage'),
      confirmLabel: t('common:delete'),
      icon: 'trash',
      destructive: true,
    });
    if (confirmed) await deleteSubject(account, subject).catch(toastError);
  }

  const ownerActions = (material: Material): MenuAction[] => [
    {
      icon: 'create-outline',
      label: t('material.edit'),
      onPress: () => navigation.navigate('EditMaterial', { materialId: material.id }),
    },
    {
      icon: 'swap-horizontal',
      label: t('replace.action'),
      onPress: () => open(<ReplaceDialog {...{ material, onClose }} />),
    },
    {
      icon: 'trash-outline',
      label: t('material.delete'),
      destructive: true,
      onPress: async () => {
        if (await deleteMaterial(account, material))
          await downloads.remove([material.id]).catch(toastError);
      },
    },
  ];

  return {
    dialog,
    addSubject: () => open(<SubjectDialog {...{ subjects, onClose }} />),

    forSubject: (subject) =>
      showMenu({
        title: subject.name,
        actions: [
          {
            icon: 'create-outline',
            label: t('subject.edit'),
            onPress: () => open(<SubjectDialog {...{ subjects, subject, onClose }} />),
          },
          subject.ids.length > 0 && {
            icon: 'trash-outline',
            label: t('subject.delete'),
            destructive: true,
            onPress: () => confirmAndDelete(subject),
          },
        ],
      }),

    forBook(book, from, { details, copy }) {
      const title = details?.title ?? '';
      const material = selectRecord(account.store.getState(), 'materials', book.id);
      showMenu({
        title,
        actions: [
          {
            icon: 'folder-open-outline',
            label: t('move.action'),
            onPress: () => open(<MoveDialog {...{ book, title, from, subjects, onClose }} />),
          },
          noted.some(({ materialId }) => materialId === book.id) && {
            icon: 'create-outline',
            label: t('notes.title'),
            onPress: () => navigation.navigate('BookNotes', { materialId: book.id }),
          },
          copy !== undefined && {
            icon: 'cloud-offline-outline',
            label: t('remove.action'),
            onPress: () => removeDownloads([copy]),
          },
          ...(material?.ownerId === account.userId ? ownerActions(material) : []),
        ],
      });
    },
  };
}
