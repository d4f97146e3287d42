import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dot, IconButton, SectionTitle, Text } from '@/components/ui';
import { useOwnRecordsAreWhole } from '@/data';
import { MaterialCard } from '@/features/downloads';
import { NotesCard } from '@/features/notes';
import { nameClasses, type LibraryRow } from './rows';
import type { LibraryMenus } from './useLibraryMenus';

export function LibraryItem({ row, menus }: { row: LibraryRow; menus: LibraryMenus }): ReactNode {
  const { t } = useTranslation('library');
  const whole = useOwnRecordsAreWhole();

  if (row.kind === 'book') {
    const { book, subject } = row;
    if (book.onlyNotes) return <NotesCard materialId={book.id} />;
    return (
      <MaterialCard
        materialId={book.id}
        onMenu={(download) => menus.forBook(book, subject, download)}
      />
    );
  }

  if (row.kind === 'shelf') {
    const { shelf } = row;
    return (
      <Text role="heading" aria-level={3} variant="label" tone="muted">
        {typeof shelf === 'string' ? t(`shelf.${shelf}`) : nameClasses(shelf)}
      </Text>
    );
  }

  const { name, color, books } = row.subject;
  return (
    <SectionTitle
      title={name}
      detail={whole && books.length === 0 ? t('subject.empty') : undefined}
      leading={<Dot color={color} size={14} />}
    >
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={t('moreFor', { title: name })}
        className="-my-2 mr-1"
        onPress={() => menus.forSubject(row.subject)}
      />
    </SectionTitle>
  );
}
