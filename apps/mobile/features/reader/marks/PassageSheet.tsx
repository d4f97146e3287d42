import { printedNumber, type BookLayout } from '@textbook/book-text';
import { firstCharacters, maxCount, maxLength, type Annotation } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui';
import { searchable } from '@/features/search';
import { useQuoteAction } from '@/features/wall';
import { copyText } from '@/platform/clipboard';
import { useShortcuts } from '@/platform/useShortcuts';
import { MarkSheet } from './MarkSheet';
import type { Passage } from './placement';
import type { Annotations, Draft } from './useAnnotations';

interface Props {
  copy: { materialId: string; version: number };
  layout: BookLayout;
  page: number;
  /** A mark that was tapped, or the words that are selected. */
  target: Annotation | Passage;
  /** All the words, where the passage has had to be cut short. */
  words: string;
  annotations: Annotations;
  onNote: (draft: Draft) => void;
  onSearch: (query: string) => void;
  onLookUp: (words: string) => void;
  /** Given where another mark lies on the same words. */
  onNext?: () => void;
  onHeight: (height: number) => void;
  onClose: () => void;
}

/** Gives the sheet's choices their effect. All but the way to the next mark close it. */
export function PassageSheet(props: Props): ReactNode {
  const { copy, page, target, words, annotations, onNote, onSearch, onLookUp, onClose } = props;
  const { layout, onNext, onHeight } = props;
  const { t } = useTranslation('reader');
  const quoting = useQuoteAction(copy.materialId);
  const mark = 'id' in target ? target : undefined;
  const draft = (kind: Annotation['kind']): Draft => ({ page, kind, ...target });
  const query = searchable(words);

  const closing = (action: () => unknown) => (): void => {
    onClose();
    action();
  };

  /** Marking the same words again changes their mark, and lays no second one over it. */
  function save(opened: Draft, changes: Partial<Draft>): Promise<boolean> {
    const next = { ...opened, ...changes };
    const isTwin = ({ page: on, kind, rects }: Annotation): boolean =>
      on === page && kind === next.kind && JSON.stringify(rects) === JSON.stringify(next.rects);
    return annotations.save(mark ?? annotations.all.find(isTwin) ?? opened, changes);
  }

  const copyWords = closing(async () => {
    if (await copyText(words)) toast.success(t('marks.copied'));
    else toast.error(t('marks.notCopied'));
  });
  useShortcuts({ 'Mod+c': mark ? undefined : copyWords });

  const { materialId, version } = copy;
  const label = firstCharacters(printedNumber(layout, page), maxLength.pageLabel);
  const rects = target.rects.slice(0, maxCount.rects);
  return (
    <MarkSheet
      mark={mark}
      onHeight={onHeight}
      onClose={onClose}
      onColor={(color) =>
        closing(() => color !== mark?.color && save(draft('highlight'), { color }))()
      }
      onUnderline={closing(() =>
        mark?.kind === 'underline'
          ? save(mark, { kind: 'highlight', color: mark.color ?? 'yellow' })
          : save(draft('underline'), { kind: 'underline' }),
      )}
      actions={[
        {
          icon: 'create-outline',
          label: t(mark?.text ? 'marks.editNote' : 'marks.kind.note'),
          onPress: closing(() => onNote({ ...draft('note'), rects })),
        },
        words !== '' && { icon: 'copy-outline', label: t('marks.copy'), onPress: copyWords },
        !mark &&
          query !== null && {
            icon: 'search',
            label: t('marks.search'),
            onPress: closing(() => onSearch(query)),
          },
        query !== null && {
          icon: 'book-outline',
          label: t('lookUp.open'),
          onPress: closing(() => onLookUp(query)),
        },
        quoting !== null && {
          icon: quoting.icon,
          label: quoting.label,
          onPress: closing(() =>
            quoting.run({
              materialId,
              version,
              page,
              label,
              rects,
              text: (words && target.passage) || '',
            }),
          ),
        },
        onNext !== undefined && { icon: 'layers-outline', label: t('marks.next'), onPress: onNext },
        mark !== undefined && {
          icon: 'trash-outline',
          label: t('delete', { ns: 'common' }),
          destructive: true,
          onPress: closing(() => annotations.remove(mark)),
        },
      ]}
    />
  );
}
