import type { ScoreProblem } from '../entry/score';
import type { GradeTable } from '../table';
import { isBlank, isWords, readCell } from './cells';
import { placeMark, type Placement } from './preview';

export type BlockPaste =
  | { placements: Placement[] }
  /** It has names or headings, so its place is for the import's preview to find. */
  | { problem: 'hasWords' }
  | { problem: 'doesNotFit' }
  | { problem: ScoreProblem; cell: string; maxScore: number };

/** Places a block of marks by position, from the cell that it is pasted on: all of it, or none. */
export function placeBlock(text: string, table: GradeTable, top: number, left: number): BlockPaste {
  const lines = text.split(/\r\n?|\n/).map((line) => line.split('\t').map((cell) => cell.trim()));
  if (lines.some((cells) => cells.some(isWords))) return { problem: 'hasWords' };
  const placements: Placement[] = [];
  for (const [down, cells] of lines.entries()) {
    for (const [across, cell] of cells.entries()) {
      if (isBlank(cell)) continue;
      const row = table.rows[top + down];
      const assessment = table.columns[left + across]?.assessment;
      if (!row || !assessment) return { problem: 'doesNotFit' };
      const reading = readCell(cell, assessment.maxScore);
      if ('problem' in reading) return { ...reading, cell, maxScore: assessment.maxScore };
      const fields = placeMark(row.grades[left + across], reading);
      placements.push({ studentId: row.student.id, assessment, ...fields });
    }
  }
  return { placements };
}
