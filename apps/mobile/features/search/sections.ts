import type { HitGroup, OutlineEntry } from '@textbook/book-text';
import type { PagedList } from './found';

/** A run of `count` equal rows, under a heading of this kind. */
export type Section = { count: number } & (
  | { kind: 'notes' }
  /** Stands for the hits in contents and index pages. Unfolded, they follow it. */
  | { kind: 'fold'; total: number }
  /** Opens the list of words near each other. */
  | { kind: 'near'; total: number }
  | { kind: 'chapter' | 'untitled'; list: PagedList; first: number; title: string }
);

export type Heights = Record<Section['kind'] | 'row', number>;

export interface Shown {
  groups: Record<PagedList, HitGroup[]>;
  notes: number;
  /** Leaves out the hits of other chapters. */
  chapter: OutlineEntry | null;
  unfolded: boolean;
  /** For the hits before the first chapter, where notes stand above them. */
  bookTitle: string;
}

export const totalOf = (groups: readonly HitGroup[]): number =>
  groups.reduce((sum, { count }) => sum + count, 0);

/** Notes, one row for the contents and the index, the phrase by chapter, then its words nearby. */
export function sectionsOf({ groups, notes, chapter, unfolded, bookTitle }: Shown): Section[] {
  const chosen = (list: PagedList, listing: boolean): HitGroup[] =>
    groups[list].filter(
      (group) => group.listing === listing && (!chapter || group.chapter === chapter),
    );
  const rows = (list: PagedList, listing: boolean): Section[] =>
    chosen(list, listing).map(({ chapter: own, first, count }, place, all) => {
      const untitled = notes > 0 && list === 'exact' ? bookTitle : '';
      const continues = listing || (place > 0 && all[place - 1]?.chapter === own);
      const title = continues ? '' : (own?.title ?? untitled);
      return { kind: title ? 'chapter' : 'untitled', list, first, count, title };
    });
  const listed = totalOf(chosen('exact', true)) + totalOf(chosen('near', true));
  const near = totalOf(chosen('near', false));
  const when = (wanted: boolean, ...sections: Section[]): Section[] => (wanted ? sections : []);
  return [
    ...when(notes > 0, { kind: 'notes', count: notes }),
    ...when(listed > 0, { kind: 'fold', total: listed, count: 0 }),
    ...when(unfolded, ...rows('exact', true), ...rows('near', true)),
    ...rows('exact', false),
    ...when(near > 0 && groups.exact.length > 0, { kind: 'near', total: near, count: 0 }),
    ...rows('near', false),
  ];
}

export interface PlacedRow {
  section: Section;
  /** Its place in the section, or -1 for the heading. */
  place: number;
  offset: number;
  length: number;
}

const headingsIn = ({ kind }: Section): number => (kind === 'untitled' ? 0 : 1);

export const countRows = (sections: readonly Section[]): number =>
  sections.reduce((sum, section) => sum + headingsIn(section) + section.count, 0);

/** What is at a row of the list and where, worked out without making a record for each row. */
export function rowAt(
  sections: readonly Section[],
  index: number,
  heights: Heights,
): PlacedRow | undefined {
  let [first, offset] = [0, 0];
  for (const section of sections) {
    const heading = heights[section.kind];
    const place = index - first - headingsIn(section);
    if (place < 0) return { section, place, offset, length: heading };
    if (place < section.count) {
      return {
        section,
        place,
        offset: offset + heading + place * heights.row,
        length: heights.row,
      };
    }
    first += headingsIn(section) + section.count;
    offset += heading + section.count * heights.row;
  }
  return undefined;
}

/** The row that shows a hit, or -1 if it is folded or filtered away. */
export function indexOfHit(sections: readonly Section[], list: string, index: number): number {
  let rows = 0;
  for (const section of sections) {
    rows += headingsIn(section);
    const place = 'list' in section && section.list === list ? index - section.first : -1;
    if (place >= 0 && place < section.count) return rows + place;
    rows += section.count;
  }
  return -1;
}
