import type { BookLayout } from '@textbook/book-text';
import type { Annotation } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showMenu } from '@/components/modals';
import { EmptyState, IconButton, List, Text, Touchable } from '@/components/ui';
import { usePageName } from '@/components/usePageName';
import { AfterFirstFetch } from '@/features/errors';
import { colorOf } from '../marks/colors';
import type { Annotations } from '../marks/useAnnotations';

interface Props {
  layout: BookLayout;
  annotations: Annotations;
  onOpen: (mark: Annotation) => void;
  onEdit: (mark: Annotation) => void;
}

/** Every highlight, underline and note of the book, by page. */
export function NoteList({ layout, annotations, onOpen, onEdit }: Props): ReactNode {
  const { t } = useTranslation('reader');
  const pageName = usePageName();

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
    <List
      data={annotations.all.filter(({ kind }) => kind !== 'bookmark')}
      keyExtractor={({ id }) => id}
      gap={8}
      ListEmptyComponent={
        <AfterFirstFetch of="own">
          <EmptyState
            icon="create-outline"
            title={t('contents.noNotes')}
            message={t('contents.noNotesAdvice')}
          />
        </AfterFirstFetch>
      }
      renderItem={({ item: mark }) => (
        <View className="flex-row items-start rounded-2xl bg-card">
          <Touchable
            testID="note"
            onPress={() => onOpen(mark)}
            className="flex-1 gap-2 rounded-2xl py-3 pl-4"
          >
            <Text variant="label" tone="accent">
              {pageName(layout, mark.page)}
              <Text tone="muted" weight="regular">
                {' · '}
                {t(
                  mark.color && mark.kind === 'highlight'
                    ? `marks.color.${mark.color}`
                    : `marks.kind.${mark.kind}`,
                )}
              </Text>
            </Text>
            {mark.passage ? (
              <Text
                variant="quote"
                numberOfLines={4}
                className="border-l-4 pl-3"
                style={{ borderColor: colorOf(mark) }}
              >
                {mark.passage}
              </Text>
            ) : null}
            {mark.text ? <Text numberOfLines={8}>{mark.text}</Text> : null}
          </Touchable>
          <IconButton
            variant="plain"
            icon="ellipsis-horizontal"
            label={t('more', { ns: 'common' })}
            onPress={() => showOptions(mark)}
          />
        </View>
      )}
    />
  );
}
