import { overlap, toMinutes, WEEKDAYS, type Period } from './week';

/** A slot's place in its day. `from` and `to` are minutes since midnight. */
export interface Block<Item> {
  slot: Item;
  from: number;
  to: number;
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
  /** The hours that have a row, in order. */
  hours: number[];
}

/** Always shown, so that one slot still looks like part of a day. */
const SCHOOL_DAY = { from: 9 * 60, to: 15 * 60 };

function layOutDay<Item extends Period>(slots: Item[], shortest: number): Block<Item>[] {
  const blocks: Block<Item>[] = [];
  // Blocks that touch one another, directly or through a third, share their lanes.
  let cluster: Block<Item>[] = [];
  let laneEnds: number[] = [];

  for (const slot of slots) {
    const from = toMinutes(slot.start);
    const to = Math.max(toMinutes(slot.end), from + shortest);
    if (laneEnds.every((end) => end <= from)) [cluster, laneEnds] = [[], []];
    const free = laneEnds.findIndex((end) => end <= from);
    const lane = free === -1 ? laneEnds.length : free;
    laneEnds[lane] = to;

    const overlaps = slots.some((other) => other !== slot && overlap(slot, other));
    const block = { slot, from, to, lane, lanes: 1, overlaps };
    blocks.push(block);
    cluster.push(block);
    for (const member of cluster) member.lanes = laneEnds.length;
  }
  return blocks;
}

/** Places slots so that none covers another. None is drawn shorter than `shortest` minutes. */
export function layOutWeek<Item extends Period>(
  slots: readonly Item[],
  shortest: number,
): Week<Item> {
  const inOrder = [...slots].sort((a, b) => (a.start + a.end).localeCompare(b.start + b.end));
  const days = WEEKDAYS.map((weekday) => {
    const own = inOrder.filter((slot) => slot.weekday === weekday);
    const blocks = layOutDay(own, shortest);
    return { weekday, blocks, lanes: Math.max(0, ...blocks.map(({ lanes }) => lanes)) };
  });

  const spans = [SCHOOL_DAY, ...days.flatMap(({ blocks }) => blocks)];
  const first = Math.floor(Math.min(...spans.map(({ from }) => from)) / 60);
  const last = Math.ceil(Math.max(...spans.map(({ to }) => to)) / 60);
  return { days, hours: Array.from({ length: last - first }, (_, row) => first + row) };
}
