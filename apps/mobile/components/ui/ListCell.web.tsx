import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** Moving a row lays it out again, so that waits for a pause in the scrolling. */
const PAUSE_MS = 200;

const indexes = new WeakMap<Element, number>();
const timers = new WeakMap<Element, ReturnType<typeof setTimeout>>();

/** The others move around the row in use, which would lose its focus or its press by moving. */
function putInOrder(list: Element): void {
  const rows = [...list.children].sort((a, b) => (indexes.get(a) ?? 0) - (indexes.get(b) ?? 0));
  const inUse = rows.findIndex((row) => row.matches(':focus-within, :active'));
  const fixed = Math.max(0, inUse);
  rows.slice(fixed).reduce((last, row) => {
    if (last.nextElementSibling !== row) last.after(row);
    return row;
  });
  rows.slice(0, fixed + 1).reduceRight((next, row) => {
    if (next.previousElementSibling !== row) next.before(row);
    return row;
  });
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
    if (!list) return;
    clearTimeout(timers.get(list));
    const delay = list.querySelector(':focus-visible') ? 0 : PAUSE_MS;
    timers.set(
      list,
      setTimeout(() => list.childElementCount > 1 && putInOrder(list), delay),
    );
  }, [index]);
  return <View ref={view} {...props} />;
}
