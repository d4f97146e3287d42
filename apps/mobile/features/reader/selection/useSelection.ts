import { wordAt, type PageText, type Point } from '@textbook/book-text';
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
  /** The text view passes the page as it has laid it out, and points of that. */
  begin: (point: Point, hold: Parameters<Selector['begin']>[1], laidOut?: PageText) => void;
  extend: (point: Point, laidOut?: PageText) => void;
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
  const send = (event: SelectionEvent, page = text): void =>
    setSelection((now) => (page ? nextSelection(page, now, event) : now));

  return {
    ...selection,
    enabled: text !== undefined && text.runs.length > 0,
    grips: text ? handlesOf(text, selection.range) : [],
    begin(point, hold, laidOut = text) {
      if (laidOut && hold === 'word' && wordAt(laidOut, point)) haptics.select();
      send({ type: 'begin', point, hold }, laidOut);
    },
    extend: (point, laidOut) => send({ type: 'extend', point }, laidOut),
    finish: () => send({ type: 'finish' }),
    clear: () => send({ type: 'clear' }),
  };
}
