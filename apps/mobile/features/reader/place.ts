/** Where the reader is, and where they were before they started jumping about. */
export interface Place {
  page: number;
  origin: number | null;
  /** The page that the last jump led to. */
  landing: number;
  /** Whether the book was opened to look something up, and the reader has not settled since. */
  visiting: boolean;
}

export type Move = { type: 'turn'; step: number } | { type: 'jump'; page: number };

/** Someone who reads this far on from a jump has settled there. */
const SETTLED_PAGES = 3;

const within = (page: number, pageCount: number): number =>
  Math.min(Math.max(Math.trunc(page) || 1, 1), pageCount);

export function move(place: Place, action: Move, pageCount: number): Place {
  const page = within(action.type === 'turn' ? place.page + action.step : action.page, pageCount);
  if (page === place.page) return place;
  const jumped = action.type === 'jump';
  const landing = jumped ? page : place.landing;
  const origin = jumped ? (place.origin ?? place.page) : place.origin;
  const settled = page === origin || Math.abs(page - landing) >= SETTLED_PAGES;
  return { page, landing, origin: settled ? null : origin, visiting: place.visiting && !settled };
}

/** A book opens where it was left. Sent to another page, it offers the way back there. */
export function openAt(pageCount: number, left?: number, wanted?: number, toLookUp = false): Place {
  const page = within(left ?? wanted ?? 1, pageCount);
  return move(
    { page, landing: page, origin: null, visiting: toLookUp && left !== undefined },
    { type: 'jump', page: wanted ?? page },
    pageCount,
  );
}

/** The page that the book opens at next time. A visit does not move it. */
export const readingPage = ({ page, origin, visiting }: Place): number =>
  visiting ? (origin ?? page) : page;
