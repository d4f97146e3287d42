import { createContext, useCallback, useRef, type RefObject } from 'react';
import { Dimensions, Keyboard, type View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from '@/platform/keyboard';

/** How far down the window a revealed field ends, which is where its error is. */
const PLACE = 0.4;

type Reveal = (field: View) => void;

/** Scrolls a field of the screen's body into view. */
export const RevealContext = createContext<Reveal | null>(null);

interface Revealing {
  scroller: RefObject<KeyboardAwareScrollViewRef | null>;
  content: RefObject<View | null>;
  reveal: Reveal;
}

export function useReveal(): Revealing {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const reveal = useCallback<Reveal>((field) => {
    if (!content.current) return;
    Keyboard.dismiss();
    field.measureLayout(content.current, (_left, top, _width, height) => {
      const y = top + height - PLACE * Dimensions.get('window').height;
      scroller.current?.scrollTo({ y: Math.max(0, y) });
    });
  }, []);
  return { scroller, content, reveal };
}
