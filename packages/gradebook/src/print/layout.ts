import { notationFor } from '../notation';
import type { ExportOptions } from '../options';
import type { GradeTable } from '../table';
import { layOutClass } from './classTable';
import type { Printout } from './printout';
import { layOutReports } from './studentReports';

export function layOut(table: GradeTable, options: ExportOptions): Printout {
  const layout = options.content === 'table' ? layOutClass : layOutReports;
  return layout(table, { ...options, notation: notationFor(options.locale) });
}
