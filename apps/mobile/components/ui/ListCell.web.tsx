import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** Moving a row lays it out again, so that waits for a pause in the scrolling, and takes a frame each. */
const PAUSE_MS = 200;
const FRAME_MS = 16;

const indexes = new WeakMap<Element, number>();
const timers = new WeakMap<Element, ReturnType<typeof setTimeout>>();

/** Gives whether a row was out of order. The one in use would lose its focus or press, so it stays. */
function moveOneRow(list: Element): boolean {
  const rows = [...list.children].sort((a, b) => (indexes.get(a) ?? 0) - (indexes.get(b) ?? 0));
  const inUse = rows.findIndex((row) => row.matches(':focus-within, :active'));
  const isApart = (row: Element, at: number): boolean =>
    at > 0 && row.previousElementSibling !== rows[at - 1];
  const below = rows.findIndex((row, at) => at > inUse && isApart(row, at));
  const above = rows.findLastIndex(isApart);
  if (below > 0) rows[below - 1]?.after(rows[below] as Element);
  else if (above > 0) rows[above]?.before(rows[above - 1] as Element);
  return above > 0;
}

function putInOrder(list: Element, delay: number): void {
  const byKeyboard = list.querySelector(':focus-visible');
  function move(): void {
    if (byKeyboard) while (moveOneRow(list));
    else if (moveOneRow(list)) putInOrder(list, FRAME_MS);
  }
  clearTimeout(timers.get(list));
  timers.set(list, setTimeout(move, byKeyboard ? 0 : delay));
}

/**
 * FlashList reuses a row where it stands in the page and only draws it elsewhere, but Tab and screen
 * readers follow the page. Phones' screen readers go by position.
 */
export function ListCell({
  index,
  ref,
  ...props
}: ViewProps & { index: number; ref: Ref<View> }): ReactNode {
  const view = useRef<View>(null);
  useImperativeHandle(ref, () => view.current as View, []);
  useEffect(() => {
    const row = view.current as unknown as Element;
    const list = row.parentElement;
    indexes.set(row, index);
    if (list) putInOrder(list, PAUSE_MS);
  }, [index]);
  return <View ref={view} {...props} />;
}
