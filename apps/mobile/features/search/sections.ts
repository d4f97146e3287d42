/** A run of equal rows, under a heading unless `title` is `null`. */
export interface Section {
  title: string | null;
  count: number;
}

export interface PlacedRow<S> {
  section: S;
  /** Its place in the section, or -1 for the heading. */
  place: number;
  offset: number;
  length: number;
}

const rowsIn = ({ title, count }: Section): number => count + (title === null ? 0 : 1);

export const countRows = (sections: readonly Section[]): number =>
  sections.reduce((sum, section) => sum + rowsIn(section), 0);

/** What is at a row of the list and where, worked out without making a record for each row. */
export function rowAt<S extends Section>(
  sections: readonly S[],
  index: number,
  heights: { heading: number; row: number },
): PlacedRow<S> | undefined {
  let [first, offset] = [0, 0];
  for (const section of sections) {
    const heading = section.title === null ? 0 : heights.heading;
    const place = index - first - (section.title === null ? 0 : 1);
    if (place < 0) return { section, place, offset, length: heading };
    if (place < section.count) {
      return {
        section,
        place,
        offset: offset + heading + place * heights.row,
        length: heights.row,
      };
    }
    first += rowsIn(section);
    offset += heading + section.count * heights.row;
  }
  return undefined;
}

/** The row of the list that holds the `nth` of all the sections' own rows. */
export function indexOfRow(sections: readonly Section[], nth: number): number {
  let [before, headings] = [0, 0];
  for (const { title, count } of sections) {
    if (before > nth) break;
    if (title !== null) headings++;
    before += count;
  }
  return nth + headings;
}
