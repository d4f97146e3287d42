import {
  chooseColumn,
  chooseStudents,
  layOutSheet,
  noChoices,
  previewImport,
  type ColumnUse,
  type GradeTable,
  type ImportChoices,
  type ImportPreview,
  type Layout,
  type LayoutOptions,
  type Sheet,
} from '@textbook/gradebook';
import { useMemo, useState } from 'react';

export type NewAssessment = ImportChoices['created'][number];

/** A sheet's preview, and the ways to correct it. */
export interface Import {
  table: GradeTable;
  into: string | undefined;
  layout: Layout;
  preview: ImportPreview;
  isCorrected: boolean;
  setColumn(column: number, use: ColumnUse, created?: NewAssessment): void;
  setStudents(rows: ImportChoices['rows']): void;
  /** Reads the sheet afresh, which drops the choices made so far. */
  rearrange(options: Omit<LayoutOptions, 'into'>): void;
}

export function useImport(sheet: Sheet, table: GradeTable, into: string | undefined): Import {
  const [options, setOptions] = useState<LayoutOptions>();
  const [choices, setChoices] = useState(noChoices);
  const layout = useMemo(
    () => layOutSheet(sheet, table, { ...options, into }),
    [sheet, table, options, into],
  );
  const preview = useMemo(() => previewImport(layout, table, choices), [layout, table, choices]);
  return {
    table,
    into,
    layout,
    preview,
    isCorrected: choices !== noChoices,
    setColumn: (column, use, created) =>
      setChoices((now) =>
        chooseColumn({ ...now, created: now.created.concat(created ?? []) }, column, use),
      ),
    setStudents: (rows) => setChoices((now) => chooseStudents(now, rows)),
    rearrange(next) {
      setOptions({ transposed: layout.transposed, ...next });
      setChoices(noChoices);
    },
  };
}
