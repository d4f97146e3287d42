import { quoteOf, type Annotation } from '@textbook/contract';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Chip,
  ChipRow,
  classes,
  Column,
  IconButton,
  List,
  Text,
  Touchable,
} from '@/components/ui';
import { usePageName } from '@/components/usePageName';
import { AfterFirstFetch } from '@/features/errors';
import { colorOf, markColors } from './colors';
import type { Contents } from './contents';
import { byChapter, shadeOf, shades, type Shade } from './digest';
import { isNote } from './useNotedBooks';
import { useShareMenu } from './useShareMenu';

interface Props {
  title: string;
  contents: Contents | undefined;
  /** Its bookmarks are left out. */
  annotations: readonly Annotation[];
  /** The note that the list opens at. */
  currentId?: string;
  empty: ReactNode;
  /** Drawn under a note's page number. */
  remark?: (note: Annotation) => ReactNode;
  /** Without these the words can be selected instead. */
  onOpen?: (note: Annotation) => void;
  onOptions?: (note: Annotation) => void;
}

type Row = { key: string } & ({ chapter: string } | { note: Annotation });

/** A book's highlights and notes in full, by chapter, to filter by colour and to share. */
export function NoteBrowser(props: Props): ReactNode {
  const { title, contents, annotations, currentId } = props;
  const { t } = useTranslation(['library', 'reader']);
  const pageName = usePageName();
  const share = useShareMenu();
  const [picked, setPicked] = useState<Shade[]>([]);

  const { present, chosen, chapters } = useMemo(() => {
    const notes = annotations.filter(isNote);
    const inUse = shades.filter((shade) => notes.some((note) => shadeOf(note) === shade));
    // A colour whose last note is gone has no chip left to be turned off by.
    const wanted = inUse.length > 1 ? picked.filter((shade) => inUse.includes(shade)) : [];
    const shown = notes.filter((note) => wanted.length === 0 || wanted.includes(shadeOf(note)));
    return { present: inUse, chosen: wanted, chapters: byChapter(shown, contents?.chapters ?? []) };
  }, [annotations, picked, contents]);
  const rows = chapters.flatMap(({ title: chapter, notes }): Row[] => [
    ...(chapter === null ? [] : [{ key: `before ${notes[0]?.id}`, chapter }]),
    ...notes.map((note) => ({ key: note.id, note })),
  ]);
  const sought = rows.findIndex(({ key }) => key === currentId);

  const isKind = (shade: Shade): shade is 'underline' | 'note' => !(shade in markColors);
  const shadeName = (shade: Shade): string =>
    isKind(shade) ? t(`reader:marks.kind.${shade}`) : t(`reader:marks.color.${shade}`);
  const describe = (note: Annotation): string =>
    `${pageName(contents, note.page)} · ${shadeName(shadeOf(note))}`;

  return (
    <>
      {rows.length > 0 && (
        <Column>
          {present.length > 1 && (
            <ChipRow>
              {present.map((shade) => (
                <Chip
                  key={shade}
                  label={shadeName(shade)}
                  color={isKind(shade) ? undefined : markColors[shade].fill}
                  selected={chosen.includes(shade)}
                  onPress={() =>
                    setPicked(
                      chosen.includes(shade)
                        ? chosen.filter((other) => other !== shade)
                        : [...chosen, shade],
                    )
                  }
                />
              ))}
            </ChipRow>
          )}
          <View className="flex-row items-center gap-2">
            <Text variant="label" tone="muted" aria-live="polite" className="flex-1">
              {t('notes.count', { count: rows.filter((row) => 'note' in row).length })}
            </Text>
            <Button
              compact
              variant="plain"
              icon="share-outline"
              label={t('notes.share')}
              onPress={() => share({ title, chapters, describe })}
              className="-mr-3.5 shrink"
            />
          </View>
        </Column>
      )}
      <List
        // Another filter starts at the top.
        key={chosen.join()}
        data={rows}
        gap={8}
        // Cards that open nothing take no focus, so this is what lets a keyboard scroll.
        tabIndex={props.onOpen ? undefined : 0}
        keyExtractor={({ key }) => key}
        getItemType={(row) => ('note' in row ? 'note' : 'chapter')}
        initialScrollIndex={sought > 1 ? sought : undefined}
        ListEmptyComponent={<AfterFirstFetch of="own">{props.empty}</AfterFirstFetch>}
        renderItem={({ item: row }) =>
          'note' in row ? (
            <Note {...props} note={row.note} place={describe(row.note)} />
          ) : (
            <Text role="heading" aria-level={2} variant="heading" className="pt-2">
              {row.chapter}
            </Text>
          )
        }
      />
    </>
  );
}

function Note(props: Props & { note: Annotation; place: string }): ReactNode {
  const { note, place, currentId, onOpen, onOptions } = props;
  const { t } = useTranslation();
  const Body = onOpen ? Touchable : View;
  return (
    <View
      className={classes(
        'rounded-2xl border-2 bg-card',
        note.id === currentId ? 'border-accent-ink' : 'border-transparent',
      )}
    >
      <Body
        testID="note"
        {...(onOpen && { onPress: () => onOpen(note) })}
        className="gap-2 rounded-2xl px-3.5 py-3"
      >
        <Text variant="label" tone="accent" className={onOptions && 'pr-8'}>
          {place}
        </Text>
        {props.remark?.(note)}
        {quoteOf(note) ? (
          <Text
            selectable={!onOpen}
            variant="quote"
            className="border-l-4 pl-3"
            style={{ borderColor: colorOf(note) }}
          >
            {note.passage}
          </Text>
        ) : null}
        {note.text ? <Text selectable={!onOpen}>{note.text}</Text> : null}
      </Body>
      {onOptions && (
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={t('more')}
          onPress={() => onOptions(note)}
          className="absolute right-0 top-0"
        />
      )}
    </View>
  );
}
