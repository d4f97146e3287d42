/** Where the reader is, and where they were before they started jumping about. */
export interface Place {
  page: number;
  /** The way back, oldest first: where the jumps began, then each page that a link led away from. */
  trail: readonly number[];
  /** The page that the last jump led to. */
  landing: number;
  /** Whether the book was opened to look something up, and the reader has not settled since. */
  visiting: boolean;
}

export type Move =
  | { type: 'turn'; step: number }
  | { type: 'jump' | 'follow'; page: number }
  /** The reader wants no way back. */
  | { type: 'stay' };

/** Someone who reads this far on from a jump has settled there. */
const SETTLED_PAGES = 3;

const within = (page: number, pageCount: number): number =>
  Math.min(Math.max(Math.trunc(page) || 1, 1), pageCount);

export function move(place: Place, action: Move, pageCount: number): Place {
  if (action.type === 'stay') return { ...place, trail: [], visiting: false };
  const page = within(action.type === 'turn' ? place.page + action.step : action.page, pageCount);
  if (page === place.page) return place;
  const landing = action.type === 'turn' ? place.landing : page;
  const remembered = action.type === 'follow' || (action.type === 'jump' && !place.trail.length);
  const longer = remembered ? [...place.trail, place.page] : place.trail;
  const settled = page === longer[0] || Math.abs(page - landing) >= SETTLED_PAGES;
  const trail = settled
    ? []
    : longer.includes(page)
      ? longer.slice(0, longer.indexOf(page))
      : longer;
  return { page, landing, trail, visiting: place.visiting && !settled };
}

/** A book opens where it was left. Sent to another page, it offers the way back there. */
export function openAt(pageCount: number, left?: number, wanted?: number, toLookUp = false): Place {
  const page = within(left ?? wanted ?? 1, pageCount);
  return move(
    { page, landing: page, trail: [], visiting: toLookUp && left !== undefined },
    { type: 'jump', page: wanted ?? page },
    pageCount,
  );
}

/** The page that the book opens at next time. A visit does not move it. */
export const readingPage = ({ page, trail, visiting }: Place): number =>
  visiting ? (trail[0] ?? page) : page;
