import { useIsFocused } from '@react-navigation/native';
import { chapterOf, type Book } from '@textbook/book-text';
import type { Annotation } from '@textbook/contract';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { toast } from '@/components/ui';
import type { BookCopy } from '@/features/downloads';
import { HitBar, LookUpSheet, SearchPanel, useBookSearch } from '@/features/search';
import type { BookFile } from '@/platform/bookFolder';
import { useDismissKey } from '@/platform/useDismissKey';
import { useShortcuts } from '@/platform/useShortcuts';
import { AppearanceSheet } from './appearance/AppearanceSheet';
import { WholePageSwitch } from './appearance/WholePageSwitch';
import { GoToPageDialog } from './GoToPageDialog';
import { MarkedPage } from './MarkedPage';
import { NoteDialog, useOpenNote } from './marks/NoteDialog';
import { useAnnotations } from './marks/useAnnotations';
import { PageBar } from './PageBar';
import { ContentsPanel } from './panels/ContentsPanel';
import { Pane, Resting } from './panels/Pane';
import { usePanels } from './panels/usePanels';
import { ReaderHeader } from './ReaderHeader';
import type { ReaderParams } from './routes';
import type { StageRef } from './stage/Stage';
import { TextControls } from './text/TextControls';
import { useViewChoice } from './text/useViewChoice';
import { TextViewOffer, ViewSwitch } from './text/ViewSwitch';
import { usePageHits } from './usePageHits';
import { usePlace } from './usePlace';
import { useQuotedPassage } from './useQuotedPassage';

interface Props {
  copy: BookCopy;
  file: BookFile;
  book: Book;
  opening: ReaderParams;
}

/** An open book: the page between its two bars, and the panels and dialogs that lead elsewhere in it. */
export function Reader({ copy, file, book, opening }: Props): ReactNode {
  const { t } = useTranslation('reader');
  const { header: layout, pageCount } = book;
  const stage = useRef<StageRef>(null);
  const field = useRef<TextInput>(null);
  const [barsHidden, setBarsHidden] = useState(false);
  const [note, setNote] = useOpenNote(copy.materialId);
  const [askingPage, setAskingPage] = useState(false);
  const [styling, setStyling] = useState(false);
  const [lookedUp, setLookedUp] = useState<string | null>(null);
  const [shownMark, setShownMark] = useState(opening.noteId ? { id: opening.noteId } : undefined);
  const annotations = useAnnotations(copy.materialId, book);
  const panels = usePanels(opening.query && opening.hit === undefined ? 'search' : null, field);
  const place = usePlace(copy.materialId, pageCount, opening);
  const { page } = place;
  const viewChoice = useViewChoice(copy.materialId, book);

  /** A note, a bookmark or a quote may come from a longer version of the book. */
  function warnIfPastEnd(to = 1): void {
    if (to > pageCount) toast.info(t('pastEnd', { total: pageCount }));
  }
  const warnOnOpening = useEffectEvent(() => !opening.noteId && warnIfPastEnd(opening.page));
  useEffect(() => void warnOnOpening(), []);

  function show(to: number): void {
    warnIfPastEnd(to);
    place.jump(to);
    panels.uncover();
  }
  function showNote({ id, page: on }: Annotation): void {
    show(Math.min(on, pageCount));
    setShownMark({ id });
  }

  const search = useBookSearch({ book, page, first: opening, onJump: show });
  const hits = usePageHits(
    search,
    page,
    (search.hit !== null || panels.open === 'search') && !panels.covering,
  );
  const quote = useQuotedPassage(opening, book, copy.version, page);

  function searchFor(query: string): void {
    setLookedUp(null);
    search.input.setTyped(query);
    panels.show('search');
  }

  const usable = useIsFocused() && !note && !askingPage && !lookedUp && !styling;
  useShortcuts(
    usable
      ? {
          'Mod+f': panels.startSearch,
          'Mod+g': () => search.step(1),
          'Shift+Mod+g': () => search.step(-1),
          Home: () => show(1),
          End: () => show(pageCount),
        }
      : {},
  );

  return (
    <View className="flex-1 flex-row">
      <Resting veiled={panels.covering} className="flex-1">
        {!barsHidden && (
          <ReaderHeader
            title={copy.title}
            chapter={chapterOf(layout, page)?.title}
            bookmarked={annotations.all.some(
              (mark) => mark.kind === 'bookmark' && mark.page === page,
            )}
            onAppearance={() => setStyling(true)}
            onBookmark={() => annotations.toggleBookmark(page)}
            onSearch={panels.startSearch}
          />
        )}
        <TextViewOffer {...viewChoice} />
        <View className="flex-1">
          <MarkedPage
            {...{ copy, file, book, place, annotations, shownMark, viewChoice, stage }}
            tints={[quote, ...hits]}
            inFront={usable && !panels.covering}
            onNote={setNote}
            onSearch={searchFor}
            onLookUp={setLookedUp}
            onIdleTap={() => setBarsHidden((hidden) => !hidden)}
          />
        </View>
        {!barsHidden && (
          <View className="px-5">
            <HitBar search={search} onList={() => panels.show('search')} />
            <PageBar
              {...{ layout, place }}
              viewSwitch={<ViewSwitch {...viewChoice} />}
              onContents={() =>
                panels.open === 'contents' ? panels.close() : panels.show('contents')
              }
              onGoToPage={() => setAskingPage(true)}
              onNote={() => setNote({ kind: 'note', page })}
              onZoom={(steps) => stage.current?.zoomBy(steps)}
            />
          </View>
        )}
      </Resting>
      <Pane open={panels.open === 'contents'}>
        <ContentsPanel
          {...{ copy, book, page, annotations }}
          open={panels.open === 'contents'}
          onJump={show}
          onOpenMark={(mark, stray) => (stray ? showNote(mark) : show(mark.page))}
          onEditMark={setNote}
          onClose={panels.close}
        />
      </Pane>
      {panels.searchUsed && (
        <Pane open={panels.open === 'search'}>
          <SearchPanel
            {...{ book, copy, search, field }}
            annotations={annotations.all}
            onNote={showNote}
            onClose={panels.close}
          />
        </Pane>
      )}
      {panels.open && usable && <OnDismiss run={panels.close} />}
      {note && (
        <NoteDialog
          materialId={copy.materialId}
          layout={layout}
          draft={note}
          annotations={annotations}
          onClose={() => setNote(null)}
        />
      )}
      {lookedUp && (
        <LookUpSheet
          book={book}
          words={lookedUp}
          options={search.input.options}
          onPassage={(passage, index) => {
            setLookedUp(null);
            search.resume(lookedUp, { list: 'best', index });
            show(passage.page);
          }}
          onSearch={() => searchFor(lookedUp)}
          onClose={() => setLookedUp(null)}
        />
      )}
      {styling && (
        <AppearanceSheet onClose={() => setStyling(false)}>
          {viewChoice.view === 'text' ? <TextControls /> : <WholePageSwitch />}
        </AppearanceSheet>
      )}
      {askingPage && (
        <GoToPageDialog layout={layout} onJump={show} onClose={() => setAskingPage(false)} />
      )}
    </View>
  );
}

function OnDismiss({ run }: { run: () => void }): ReactNode {
  useDismissKey(run);
  return null;
}
