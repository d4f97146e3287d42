import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { layOutWeek, type Block } from './layout';
import { suggestPeriod, toClock, toMinutes, type Period } from './week';

const HEIGHTS = { hour: 60, shortestBlock: 35 };
const seed = { seed: 6, numRuns: 300 };

const period = fc
  .tuple(fc.integer({ min: 1, max: 7 }), fc.nat(1438), fc.integer({ min: 1, max: 240 }))
  .map(([weekday, from, length]) => ({
    weekday,
    start: toClock(from),
    end: toClock(Math.min(from + length, 1439)),
  }));
const periods = fc.array(period, { maxLength: 60, size: 'max' });

const monday = (start: string, end: string) => ({ weekday: 1, start, end });
const lanesOf = (...slots: Period[]) =>
  layOutWeek(slots, HEIGHTS).days[0]!.blocks.map(({ lane, lanes }) => `${lane + 1}/${lanes}`);

const covers = (a: Block<Period>, b: Block<Period>) =>
  a.top < b.top + b.height &&
  b.top < a.top + a.height &&
  a.lane * b.lanes < (b.lane + 1) * a.lanes &&
  b.lane * a.lanes < (a.lane + 1) * b.lanes;

describe('the week’s layout', () => {
  test('draws every slot once, on its day, at its time and inside the grid', () => {
    fc.assert(
      fc.property(periods, (slots) => {
        const { days, hours, height: gridHeight } = layOutWeek(slots, HEIGHTS);
        expect(days.map(({ weekday }) => weekday)).toEqual([1, 2, 3, 4, 5, 6, 7]);
        const drawn = days.flatMap(({ blocks }) => blocks.map(({ slot }) => slots.indexOf(slot)));
        expect(drawn.sort((a, b) => a - b)).toEqual([...slots.keys()]);
        for (const day of days) {
          for (const { slot, top, height, lane, lanes } of day.blocks) {
            const row = hours.findLast((line) => line.top <= top);
            expect([slot.weekday, row?.hour]).toEqual([
              day.weekday,
              Number(slot.start.slice(0, 2)),
            ]);
            const minutes = toMinutes(slot.end) - toMinutes(slot.start);
            expect(height).toBeGreaterThanOrEqual(Math.max(minutes, HEIGHTS.shortestBlock));
            expect(top + height).toBeLessThanOrEqual(gridHeight);
            expect(lane < lanes && lanes <= day.lanes).toBe(true);
          }
        }
      }),
      seed,
    );
  });

  test('lets no block cover another, and uses no more lanes than it must', () => {
    fc.assert(
      fc.property(periods, (slots) => {
        for (const { blocks, lanes } of layOutWeek(slots, HEIGHTS).days) {
          expect(blocks.filter((a) => blocks.some((b) => a !== b && covers(a, b)))).toEqual([]);
          const atOnce = blocks.map(
            ({ slot: a }) =>
              blocks.filter(({ slot: b }) => b.start <= a.start && a.start < b.end).length,
          );
          expect(lanes).toBe(Math.max(0, ...atOnce));
        }
      }),
      seed,
    );
  });

  test('narrows only the slots that meet', () => {
    expect(
      lanesOf(monday('09:00', '10:00'), monday('09:30', '10:30'), monday('10:30', '11:30')),
    ).toEqual(['1/2', '2/2', '1/1']);
  });

  test('stretches time for a short slot, and nowhere else', () => {
    const slots = [monday('09:50', '10:00'), monday('10:00', '11:00')];
    expect(layOutWeek(slots, HEIGHTS).days[0]!.blocks).toMatchObject([
      { top: 50, height: 35, lanes: 1 },
      { top: 85, height: 60, lanes: 1 },
    ]);
  });

  test('marks an overlap of a single minute', () => {
    const marks = (...slots: Period[]) =>
      layOutWeek(slots, HEIGHTS).days[0]!.blocks.map(({ overlaps }) => overlaps);
    expect(marks(monday('08:50', '09:00'), monday('09:00', '10:00'))).toEqual([false, false]);
    expect(marks(monday('08:50', '09:01'), monday('09:00', '10:00'))).toEqual([true, true]);
  });
});

describe('the times suggested for a new slot', () => {
  test('follow the slot that was saved last', () => {
    const slots = [
      { weekday: 3, start: '08:00', end: '08:45', updatedAt: '2027-01-02' },
      { ...monday('11:00', '12:00'), updatedAt: '2027-01-01' },
    ];
    expect(suggestPeriod(slots)).toEqual({ weekday: 3, start: '08:45', end: '09:30' });
  });

  test('always make a valid slot', () => {
    fc.assert(
      fc.property(period, (last) => {
        const { weekday, start, end } = suggestPeriod([{ ...last, updatedAt: '' }]);
        expect(weekday >= 1 && weekday <= 7 && start < end && end <= '23:59').toBe(true);
      }),
      seed,
    );
  });
});
