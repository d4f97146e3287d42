import { overlap, toMinutes, WEEKDAYS, type Period } from './week';

/** A slot's place in its day. */
export interface Block<Item> {
  slot: Item;
  top: number;
  height: number;
  /** It takes lane number `lane` of the `lanes` that share the day's width at that time. */
  lane: number;
  lanes: number;
  overlaps: boolean;
}

export interface Day<Item> {
  weekday: number;
  blocks: Block<Item>[];
  /** The most blocks that stand side by side. */
  lanes: number;
}

export interface Week<Item> {
  days: Day<Item>[];
  /** The hours that have a line, in order. */
  hours: { hour: number; top: number }[];
  height: number;
}

export interface Heights {
  hour: number;
  shortestBlock: number;
}

/** Always shown, so that one slot still looks like part of a day. */
const SCHOOL_DAY = { start: '09:00', end: '15:00' };

type Offsets = (minute: number) => number;

/**
 * How far down the grid each of these minutes lies. Time is stretched, across the whole week, where
 * a slot would be too short to press. Drawn past its end instead, it would seem to clash.
 */
function offsetsOf(minutes: number[], slots: readonly Period[], heights: Heights): Offsets {
  const offsets = new Map<number, number>();
  const offsetOf: Offsets = (minute) => offsets.get(minute) ?? 0;
  let previous = Math.min(...minutes);
  for (const minute of [...new Set(minutes)].sort((a, b) => a - b)) {
    const even = offsetOf(previous) + ((minute - previous) * heights.hour) / 60;
    const needed = slots
      .filter(({ end }) => toMinutes(end) === minute)
      .map(({ start }) => offsetOf(toMinutes(start)) + heights.shortestBlock);
    offsets.set(minute, Math.max(even, ...needed));
    previous = minute;
  }
  return offsetOf;
}

function layOutDay<Item extends Period>(slots: Item[], offsetOf: Offsets): Block<Item>[] {
  const blocks: Block<Item>[] = [];
  // Blocks that overlap one another, directly or through a third, share their lanes.
  let cluster: Block<Item>[] = [];
  let laneEnds: string[] = [];

  for (const slot of slots) {
    if (laneEnds.every((end) => end <= slot.start)) [cluster, laneEnds] = [[], []];
    const free = laneEnds.findIndex((end) => end <= slot.start);
    const lane = free === -1 ? laneEnds.length : free;
    laneEnds[lane] = slot.end;

    const top = offsetOf(toMinutes(slot.start));
    const height = offsetOf(toMinutes(slot.end)) - top;
    const overlaps = slots.some((other) => other !== slot && overlap(slot, other));
    const block = { slot, top, height, lane, lanes: 1, overlaps };
    blocks.push(block);
    cluster.push(block);
    for (const member of cluster) member.lanes = laneEnds.length;
  }
  return blocks;
}

/** Places slots so that none covers another, and only those that overlap stand side by side. */
export function layOutWeek<Item extends Period>(
  slots: readonly Item[],
  heights: Heights,
): Week<Item> {
  const times = [SCHOOL_DAY, ...slots].flatMap(({ start, end }) => [start, end].map(toMinutes));
  const first = Math.floor(Math.min(...times) / 60);
  const last = Math.ceil(Math.max(...times) / 60);
  const hours = Array.from({ length: last - first }, (_, row) => first + row);
  const offsetOf = offsetsOf(
    [...times, ...hours.map((hour) => hour * 60), last * 60],
    slots,
    heights,
  );

  const inOrder = [...slots].sort((a, b) => (a.start + a.end).localeCompare(b.start + b.end));
  const days = WEEKDAYS.map((weekday) => {
    const own = inOrder.filter((slot) => slot.weekday === weekday);
    const blocks = layOutDay(own, offsetOf);
    return { weekday, blocks, lanes: Math.max(0, ...blocks.map(({ lanes }) => lanes)) };
  });

  return {
    days,
    hours: hours.map((hour) => ({ hour, top: offsetOf(hour * 60) })),
    height: offsetOf(last * 60),
  };
}
