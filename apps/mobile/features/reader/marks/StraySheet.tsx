import { printedNumber, type Book } from '@textbook/book-text';
import { pageWordsOf, type Annotation } from '@textbook/contract';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/sheets';
import { Icon, Text, Touchable } from '@/components/ui';
import { usePageName } from '@/components/usePageName';
import { useResolved } from '@/components/useResolved';
import { colorOf } from './colors';
import { MarkActions } from './MarkSheet';
import { findNearby } from './placement';
import type { Annotations, Draft } from './useAnnotations';
import { useVersions, type BookVersion } from './usePageMarks';

interface Strays {
  copy: BookVersion;
  /** Those of the page in view. */
  strays: readonly Annotation[];
  onShow: (id: string) => void;
}

/** Says that marks are missing from the page, which would otherwise seem lost. */
export function StrayNotice({ copy, strays, onShow }: Strays): ReactNode {
  const { t } = useTranslation('reader');
  const { outdated } = useVersions(copy);
  const [first] = strays;
  if (!first) return null;
  return (
    <Touchable
      onPress={() => onShow(first.id)}
      className="min-h-11 flex-row items-center gap-2.5 bg-caution/20 px-5 py-1"
    >
      <Icon name="time-outline" size={18} tone="caution" />
      <Text variant="label" className="flex-1 text-left">
        {t(outdated ? 'strays.noticeOutdated' : 'strays.notice', { count: strays.length })}
      </Text>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}

interface Props extends Strays {
  book: Book;
  mark: Annotation;
  annotations: Annotations;
  onJump: (page: number) => void;
  onNote: (draft: Draft) => void;
  onClose: () => void;
}

/** A mark from another version of the book, and the way to its words if a page nearby has them. */
export function StraySheet(props: Props): ReactNode {
  const { copy, book, mark, strays, annotations, onShow, onJump, onNote, onClose } = props;
  const { t } = useTranslation('reader');
  const pageName = usePageName();
  const { outdated } = useVersions(copy);
  const next = strays[(strays.indexOf(mark) + 1) % strays.length];
  // In an outdated copy, a move could take a mark off its place in the current version.
  const { value: moved } = useResolved(
    useCallback(() => (outdated ? undefined : findNearby(book, mark)), [book, mark, outdated]),
  );
  const pastEnd = mark.page > book.pageCount;
  const gone = mark.kind === 'bookmark' ? 'strays.bookmarkNotHere' : 'strays.notHere';
  const why = pastEnd ? 'strays.pastEnd' : gone;

  const closing = (action: () => unknown) => (): void => {
    onClose();
    action();
  };

  return (
    <Sheet
      modal={false}
      title={t(outdated ? 'strays.titleOutdated' : 'strays.title')}
      onClose={onClose}
    >
      <Text variant="label" weight="regular" tone="muted">
        {t(outdated ? 'strays.update' : why, { place: pageName(undefined, mark.page) })}
      </Text>
      {mark.passage ? (
        <Text
          selectable
          variant="quote"
          numberOfLines={6}
          className="border-l-4 pl-3"
          style={{ borderColor: colorOf(mark) }}
        >
          {pageWordsOf(mark) ?? mark.passage}
        </Text>
      ) : null}
      {mark.text ? <Text selectable>{mark.text}</Text> : null}
      <MarkActions
        actions={[
          moved !== undefined && {
            icon: 'arrow-redo-outline',
            label: t('strays.move', { page: printedNumber(book.header, moved.page) }),
            onPress: closing(async () => {
              if (await annotations.save(mark, moved)) onJump(moved.page);
            }),
          },
          mark.rects.length === 0 &&
            !pastEnd &&
            !outdated && {
              icon: 'checkmark',
              label: t('strays.keep'),
              onPress: closing(() => annotations.keepOnPage(mark)),
            },
          mark.kind !== 'bookmark' && {
            icon: 'create-outline',
            label: t(mark.text ? 'marks.editNote' : 'marks.kind.note'),
            onPress: closing(() => onNote(mark)),
          },
          next !== undefined &&
            next !== mark && {
              icon: 'layers-outline',
              label: t('marks.next'),
              onPress: () => onShow(next.id),
            },
          {
            icon: 'trash-outline',
            label: t('delete', { ns: 'common' }),
            destructive: true,
            onPress: closing(() => annotations.remove(mark)),
          },
        ]}
      />
    </Sheet>
  );
}
