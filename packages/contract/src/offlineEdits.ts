import type { RecordOf } from './changes';
import { mergeFields, type Dated } from './edits';
import { statusFitsScore } from './marks';
import type { PersonalCollection } from './personal';
import { joinSpans } from './spans';

/** The collections whose records can be edited without a connection. */
export type OfflineCollection = PersonalCollection | 'grades';

interface Rules<Item> {
  /** The fields that an edit can name. */
  fields: (keyof Item & string)[];
  /** What a deleted record holds in place of the user's own words. */
  blanks?: Partial<Item>;
  /** Mends two edits that are each valid, but not together. */
  reconcile?(merged: Item, latest: Item): Item;
  /** For a record that only grows: adds an edit to it, whichever is later. */
  absorb?(held: Item, edit: Item): Item;
}

const rules: { [Name in OfflineCollection]: Rules<RecordOf<Name>> } = {
  annotations: {
    fields: ['materialId', 'page', 'kind', 'color', 'rects', 'text', 'passage', 'deleted'],
    blanks: { text: null, passage: null, rects: [] },
  },
  slots: {
    fields: ['weekday', 'start', 'end', 'subject', 'room', 'groupId', 'deleted'],
    blanks: { subject: '', room: '' },
    reconcile: (slot, { start, end }) => (slot.end > slot.start ? slot : { ...slot, start, end }),
  },
  subjects: { fields: ['name', 'color', 'deleted'], blanks: { name: '' } },
  placements: { fields: ['subjectId', 'deleted'], blanks: { subjectId: null } },
  ticks: { fields: ['deleted'] },
  postViews: { fields: ['deleted'] },
  grades: {
    fields: ['score', 'status', 'late', 'comment'],
    // A score from release 0.1.0 has no status to change with it.
    reconcile: (grade) => (statusFitsScore(grade) ? grade : { ...grade, status: null }),
  },
  readMarks: {
    fields: ['spans', 'deleted'],
    absorb(held, edit) {
      const spans = joinSpans([...held.spans, ...edit.spans]);
      return !held.deleted && spans.join() === held.spans.join()
        ? held
        : { ...held, spans, deleted: false };
    },
  },
};

export const editableFields = (name: OfflineCollection): readonly string[] => rules[name].fields;

type AnyItem = Dated & { deleted?: boolean } & Record<string, unknown>;

/**
 * One edit that does what two do: `held` itself if `edit` wins nothing. An edit to a personal record
 * carries the whole record and names some fields of it, so that it can also create the record, or
 * bring it back. A deletion keeps its texts here, since it may yet lose to a later edit.
 */
export function joinEdits<Item extends Dated>(
  name: OfflineCollection,
  held: Item | undefined,
  edit: Partial<Item> & Dated,
): Item {
  const { fields, blanks = {}, reconcile, absorb } = rules[name] as Rules<AnyItem>;
  const [old, change] = [held as AnyItem | undefined, edit as AnyItem];
  if (old && absorb) return absorb(old, change) as Item;
  // Whoever edits a record wants it, so an edit made after a deletion undoes that.
  const named = change.fieldTimes && {
    fieldTimes: { deleted: change.updatedAt, ...change.fieldTimes },
  };
  const dated = { ...change, ...named };

  let merged = mergeFields(fields, old ?? { ...change, fieldTimes: {} }, dated);
  if (merged === old || merged.deleted) return merged as Item;
  // A deletion that names no fields was not meant to change any.
  if (held && change.deleted && !change.fieldTimes) return held;
  if (old?.deleted) {
    const erased = Object.keys(blanks).map((field) => [field, change[field]]);
    merged = { ...merged, ...Object.fromEntries(erased) };
  }
  const latest = old && old.updatedAt > change.updatedAt ? old : change;
  return (reconcile?.(merged, latest) ?? merged) as Item;
}

/**
 * The record after an edit, the same on the server and in a device's preview: `held` itself if the
 * edit wins nothing.
 */
export function mergeEdit<Item extends Dated>(
  name: OfflineCollection,
  held: Item | undefined,
  edit: Partial<Item> & Dated,
): Item {
  const merged = joinEdits(name, held, edit);
  const erases = merged !== held && (merged as AnyItem).deleted;
  return erases ? { ...merged, ...rules[name].blanks } : merged;
}
