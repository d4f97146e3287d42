import type { GradeTable } from '@textbook/gradebook';
import { useState } from 'react';
import type { ColumnWindow } from './columnWindow';

export interface Place {
  row: number;
  column: number;
}

export interface Key {
  key: string;
  shiftKey?: boolean;
  ctrlKey?: boolean;
  metaKey?: boolean;
}

const PAGE_ROWS = 10;

const STEPS: Record<string, [down: number, across: number]> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
  PageUp: [-PAGE_ROWS, 0],
  PageDown: [PAGE_ROWS, 0],
  Home: [0, -Infinity],
  End: [0, Infinity],
};

/**
 * Where a key takes the cursor, as in a spreadsheet. Nowhere if it is no key for moving, or is a
 * Tab past either end, which leaves the table.
 */
export function moveCursor(
  { row, column }: Place,
  pressed: Key,
  rows: number,
  columns: number,
): Place | undefined {
  const { key, shiftKey, ctrlKey, metaKey } = pressed;
  const direction = shiftKey ? -1 : 1;
  if (key === 'Tab') {
    const next = row * columns + column + direction;
    const isInside = next >= 0 && next < rows * columns;
    return isInside ? { row: Math.floor(next / columns), column: next % columns } : undefined;
  }
  const step = key === 'Enter' ? [direction, 0] : STEPS[key];
  if (!step) return undefined;
  const [down = 0, across = 0] = step;
  const stride = (ctrlKey || metaKey) && key !== 'Enter' ? rows + columns : 1;
  const toCorner = stride > 1 && !Number.isFinite(across);
  const within = (value: number, count: number): number => Math.max(0, Math.min(count - 1, value));
  return {
    row: within(toCorner ? across : row + down * stride, rows),
    column: within(column + across * stride, columns),
  };
}

/**
 * The cursor, which stays among the columns in view. It is held by ids, so that a student who joins
 * meanwhile does not push another under it.
 */
export function useCursor(
  { rows, columns }: GradeTable,
  { first, widths, reveal }: ColumnWindow,
): [Place, (place: Place) => void] {
  const [held, setHeld] = useState<{ studentId?: string; assessmentId?: string }>({});
  const row = rows.findIndex(({ student }) => student.id === held.studentId);
  const column = columns.findIndex(({ assessment }) => assessment.id === held.assessmentId);
  return [
    { row: Math.max(0, row), column: Math.max(first, Math.min(first + widths.length - 1, column)) },
    (place) => {
      setHeld({
        studentId: rows[place.row]?.student.id,
        assessmentId: columns[place.column]?.assessment.id,
      });
      reveal(place.column);
    },
  ];
}
