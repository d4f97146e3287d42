import type { Annotation } from '@textbook/contract';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/modals';
import { useGoBack, type ScreenProps } from '@/components/navigation';
import { Card, classes, EmptyState, List, Screen, Text } from '@/components/ui';
import { useAccount, useRecords } from '@/data';
import { AfterFirstFetch, attempt } from '@/features/errors';
import { isNote, useBookDetails } from './useNotedBooks';

const topOf = ({ rects }: Annotation): number => rects[0]?.y ?? 0;

/** A book's highlights and notes, whole, to be read without the book. */
export function NotesScreen({ route }: ScreenProps<'BookNotes'>): ReactNode {
  const { materialId, noteId } = route.params;
  const { t } = useTranslation(['library', 'common']);
  const account = useAccount();
  const goBack = useGoBack();
  const { title } = useBookDetails()(materialId);
  const annotations = useRecords('annotations', materialId);
  const notes = useMemo(
    () => annotations.filter(isNote).sort((a, b) => a.page - b.page || topOf(a) - topOf(b)),
    [annotations],
  );
  const sought = notes.findIndex(({ id }) => id === noteId);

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
      actions={notes.length > 0 ? [deleteAction] : []}
      scroll={false}
    >
      <List
        data={notes}
        gap={8}
        // The cards take no focus, so this is what lets a keyboard scroll.
        tabIndex={0}
        keyExtractor={({ id }) => id}
        initialScrollIndex={sought > 0 ? sought : undefined}
        renderItem={({ item }) => <Note note={item} current={item.id === noteId} />}
        ListEmptyComponent={
          <AfterFirstFetch of="own">
            <EmptyState icon="create-outline" title={t('notes.none')} />
          </AfterFirstFetch>
        }
      />
    </Screen>
  );
}

function Note({ note, current }: { note: Annotation; current: boolean }): ReactNode {
  const { t } = useTranslation(['library', 'reader']);
  const { page, kind, color, passage, text } = note;
  const mark =
    color && kind === 'highlight' ? (`color.${color}` as const) : (`kind.${kind}` as const);
  return (
    <Card className={classes('border-2', current ? 'border-accent-ink' : 'border-transparent')}>
      <Text variant="label" tone="accent">
        {t('notes.page', { page })}
        <Text tone="muted" weight="regular">
          {` · ${t(`reader:marks.${mark}`)}`}
        </Text>
      </Text>
      {passage ? (
        <Text selectable variant="quote" className="border-l-4 border-muted/50 pl-3">
          {passage}
        </Text>
      ) : null}
      {text ? <Text selectable>{text}</Text> : null}
    </Card>
  );
}
