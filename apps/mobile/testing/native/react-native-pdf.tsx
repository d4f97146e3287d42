import { useIsFocused } from '@react-navigation/native';
import { useEffect, useImperativeHandle, useState } from 'react';
import { Platform, View } from 'react-native';

// Follows react-native-pdf 7.0.5, and on Android its AndroidPdfViewer 4.0.1 and pdfiumandroid 1.0.32.

interface PdfView {
  /** The props of each render. On Android the view reloads its file when they change. */
  renders: Record<string, unknown>[];
  /** The page of the file that it draws, or `null` while it is blank. */
  page: number | null;
  mounted: boolean;
}

/** Every view since the list was last emptied, oldest first. */
export const pdfViews: PdfView[] = [];

const untouched = () => ({
  /** Of the file, which is never read here. */
  pageCount: 1,
  brokenPages: [] as number[],
  /** How many pages have been parsed for their size. Each takes about 3 ms. */
  pagesParsed: 0,
  /** Android ends the app at each, unless the app's own handler takes it. */
  uncaught: [] as { thread: string; exception: string }[],
  /** While this is a list, loads wait in it. */
  heldLoads: null as (() => void)[] | null,
});

export const pdfEngine = untouched();

export function resetPdf() {
  pdfViews.length = 0;
  Object.assign(pdfEngine, untouched());
}

export function releaseLoads() {
  const held = pdfEngine.heldLoads ?? [];
  pdfEngine.heldLoads = null;
  for (const finish of held) finish();
}

function createView(props) {
  const android = Platform.OS === 'android';
  const state: PdfView = { renders: [], page: null, mounted: true };
  /** PdfView.java's own `page`, from which each load starts. */
  let field = props.page;
  let loads = 0;
  const later = (report: () => void) => setTimeout(() => state.mounted && report());

  /** On Android a single page is loaded as a document of one page, and reported as its first. */
  function show(page: number) {
    const alone = android && props.singlePage;
    if (!alone || state.page === null) state.page = page;
    const reported = (field = alone ? 1 : page);
    later(() => props.onPageChanged?.(reported));
  }

  function finishLoad(page: number) {
    const all = Array.from({ length: pdfEngine.pageCount }, (_, index) => index + 1);
    const parsed = !android ? [] : props.singlePage ? [page] : all;
    pdfEngine.pagesParsed += parsed.length;
    if (parsed.some((at) => pdfEngine.brokenPages.includes(at))) {
      return props.onError(new Error('Loaded page is null'));
    }
    show(page);
    props.onLoadComplete();
  }

  return {
    state,
    attach() {
      const [load, page] = [++loads, field];
      const finish = () => load === loads && finishLoad(page);
      later(() => (pdfEngine.heldLoads ? pdfEngine.heldLoads.push(finish) : finish()));
    },
    /** Nothing tells when drawing has ended, so a loaded view is taken to be drawing still. */
    detach() {
      if (android && state.page !== null) {
        pdfEngine.uncaught.push({ thread: 'PDF renderer', exception: 'IllegalStateException' });
      }
      loads++;
      state.page = null;
    },
    setPage(page: number) {
      field = page;
      if (state.page !== null && (android || page !== state.page)) show(page);
    },
  };
}

/** Paints nothing. Android detaches a covered screen's views, which closes their documents. */
export default function Pdf({ ref, ...props }) {
  const [view] = useState(() => createView(props));
  const attached = useIsFocused() || Platform.OS === 'ios';
  const renders = view.state.renders.push(props);
  const changes = Platform.OS === 'android' && JSON.stringify(view.state.renders[renders - 1]);

  useImperativeHandle(ref, () => ({ setPage: view.setPage }));
  useEffect(() => {
    pdfViews.push(view.state);
    return () => void Object.assign(view.state, { mounted: false });
  }, [view]);
  useEffect(() => {
    if (!attached) return;
    view.attach();
    return view.detach;
  }, [view, attached, changes]);

  return <View testID="pdf" />;
}
