import type { PageSize, Rect } from '@textbook/book-text';
import { createContext, use } from 'react';
import type { SharedValue } from 'react-native-reanimated';

interface PageBox {
  frame: PageSize;
  crop: Rect;
  zoom: SharedValue<number>;
}

export const PageBoxContext = createContext<PageBox | null>(null);

/** For what is drawn on a page, yet keeps its size on the screen. */
export function usePageBox(): PageBox {
  const box = use(PageBoxContext);
  if (!box) throw new Error('This must be drawn inside a page');
  return box;
}
