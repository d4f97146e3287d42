import type { Book } from '@textbook/book-text';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { defineLocal, useAccount, useLocal } from '@/data';

export type ReaderView = 'page' | 'text';

/** By material. A book has an entry once its view was chosen, or the text view was offered. */
const chosenViews = defineLocal<ReaderView>('readerViews');

/** In points on the screen, with the whole page fitted to its width. */
const MIN_LEGIBLE_SIZE = 9.5;

export interface ViewChoice {
  view: ReaderView;
  /** Whether the book has text to flow. */
  available: boolean;
  /** Whether to suggest the text view now. */
  offered: boolean;
  choose: (view: ReaderView) => void;
}

export function useViewChoice(materialId: string, { header }: Book): ViewChoice {
  const { local } = useAccount();
  const chosen = useLocal(chosenViews, materialId);
  const { width } = useWindowDimensions();
  const { bodySize, sizes } = header;
  const available = bodySize > 0;
  const pageWidth = sizes[sizes.length >> 1]?.width ?? width;
  const small = available && (bodySize * width) / pageWidth < MIN_LEGIBLE_SIZE;

  const [offered, setOffered] = useState(false);
  const due = small && chosen === undefined;
  if (due && !offered) setOffered(true);
  useEffect(() => {
    if (due) local.set(chosenViews, materialId, 'page').catch(() => undefined);
  }, [due, local, materialId]);

  return {
    view: available && chosen === 'text' ? 'text' : 'page',
    available,
    offered,
    choose(view) {
      setOffered(false);
      // On a full disk the choice holds until the app closes.
      local.set(chosenViews, materialId, view).catch(() => undefined);
    },
  };
}
