import { wordAt, type PageText } from '@textbook/book-text';
import { useState } from 'react';
import { haptics } from '@/platform/haptics';
import type { Selector } from '../stage/useSelectGestures';
import {
  handlesOf,
  nextSelection,
  NO_SELECTION,
  type Handle,
  type Selection,
  type SelectionEvent,
} from './selection';

export interface Selecting extends Selection, Selector {
  grips: Handle[];
  clear: () => void;
}

/** The text selected on the page in view. It ends when the page does. */
export function useSelection(text: PageText | undefined): Selecting {
  const [selection, setSelection] = useState(NO_SELECTION);
  const [selectedOn, setSelectedOn] = useState(text);
  if (selectedOn !== text) {
    setSelectedOn(text);
    setSelection(NO_SELECTION);
  }
  const send = (event: SelectionEvent): void =>
    setSelection((now) => (text ? nextSelection(text, now, event) : now));

  return {
    ...selection,
    enabled: text !== undefined && text.runs.length > 0,
    grips: text ? handlesOf(text, selection.range) : [],
    begin(point, hold) {
      if (text && hold === 'word' && wordAt(text, point)) haptics.select();
      send({ type: 'begin', point, hold });
    },
    extend: (point) => send({ type: 'extend', point }),
    finish: () => send({ type: 'finish' }),
    clear: () => send({ type: 'clear' }),
  };
}
