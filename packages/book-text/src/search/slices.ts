/** Well under the 50 ms from which a screen feels stuck. */
const SLICE_MS = 12;

/** Lets the screen draw. */
export const pause = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

/** Does some work for each item, and lets the screen draw whenever that has taken a while. */
export async function inSlices<Item>(
  items: readonly Item[],
  work: (item: Item, place: number) => unknown,
): Promise<void> {
  let since = Date.now();
  for (const [place, item] of items.entries()) {
    if (Date.now() - since > SLICE_MS) {
      await pause();
      since = Date.now();
    }
    const pending = work(item, place);
    if (pending instanceof Promise) await pending;
  }
}
