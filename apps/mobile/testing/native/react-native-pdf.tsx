import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

interface MountedView {
  /** The props of each render. The real view reloads its file when they change. */
  renders: Record<string, unknown>[];
  page: number;
  mounted: boolean;
}

/** Every view since the list was last emptied, oldest first. */
export const pdfViews: MountedView[] = [];

/** Loads and turns a moment after it is told to, as the real one does, and paints nothing. */
export default function Pdf({ ref, ...props }) {
  const [view] = useState<MountedView>(() => ({ renders: [], page: props.page, mounted: true }));
  const loaded = useRef(false);
  view.renders.push(props);
  const later = (report: () => void) => setTimeout(() => view.mounted && report());

  useImperativeHandle(ref, () => ({
    setPage(page: number) {
      if (!loaded.current || page === view.page) return;
      view.page = page;
      later(() => props.onPageChanged?.(page));
    },
  }));

  useEffect(() => {
    pdfViews.push(view);
    later(() => {
      loaded.current = true;
      props.onLoadComplete();
      props.onPageChanged?.(view.page);
    });
    return () => {
      view.mounted = false;
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- it loads once
  }, []);

  return <View testID="pdf" />;
}
