import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListCard } from '@/components/ui';
import { useRecords } from '@/data';
import { isNote, useBookDetails } from './useNotedBooks';

/** Stands in the Library for a book of which only the user's notes are left. */
export function NotesCard({ materialId }: { materialId: string }): ReactNode {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { title } = useBookDetails()(materialId);
  const count = useRecords('annotations', materialId).filter(isNote).length;
  return (
    <ListCard
      book
      title={title}
      status={t('notes.only')}
      statusTone="muted"
      detail={t('notes.count', { count })}
      trailing={<Icon name="chevron-forward" size={18} tone="muted" />}
      onPress={() => navigation.navigate('BookNotes', { materialId })}
    />
  );
}
