const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// eslint-disable-next-line no-control-regex -- these are what XML cannot hold
const CONTROL = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\ufffe\uffff]/g;
const LONE_SURROGATE = /[\ud800-\udfff]/gu;

/** Text that every format can hold: one kind of line break, and no invisible control codes. */
export function printable(text: string): string {
  return text
    .replace(LINE_BREAK, '\n')
    .replace(CONTROL, '')
    .replace(LONE_SURROGATE, '\ufffd')
    .trim();
}

export function oneLine(text: string): string {
  return printable(text).replace(/\s*[\n\t]\s*| {2,}/g, ' ');
}

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** Escapes text for XML and HTML, in elements and in double-quoted attributes. */
export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"]/g, (character) => ENTITIES[character] ?? character);
}

/**
 * Gives each item a label of its own. Labels that read the same get the item's hint, as do
 * `lookAlikes`, and those that still read the same are numbered.
 */
export function tellApart<Item>(
  items: readonly Item[],
  labelOf: (item: Item) => string,
  hintOf: (item: Item) => string | null | undefined,
  lookAlikes?: ReadonlySet<Item>,
): { item: Item; label: string }[] {
  const keyOf = (label: string): string => label.normalize().toLowerCase();
  const labelled = items.map((item) => ({ item, label: oneLine(labelOf(item)) }));
  const uses = new Map<string, number>();
  for (const { label } of labelled) uses.set(keyOf(label), (uses.get(keyOf(label)) ?? 0) + 1);

  const taken = new Set<string>();
  return labelled.map(({ item, label }) => {
    const hint = uses.get(keyOf(label)) === 1 && !lookAlikes?.has(item) ? null : hintOf(item);
    const hinted = hint ? `${label} (${oneLine(hint)})` : label;
    let unique = hinted;
    for (let copy = 2; taken.has(keyOf(unique)); copy++) unique = `${hinted} (${copy})`;
    taken.add(keyOf(unique));
    return { item, label: unique };
  });
}
