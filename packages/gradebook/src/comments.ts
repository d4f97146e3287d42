import type { Column, GradeTable } from './table';
import { printable } from './text';

export interface Remark {
  name: string;
  column: Column;
  comment: string;
}

/** Every comment in the table, by student and then by assessment. */
export function commentsIn({ rows, columns }: GradeTable): Remark[] {
  const remarks: Remark[] = [];
  for (const { name, grades } of rows) {
    columns.forEach((column, index) => {
      const written = grades[index]?.comment;
      const comment = written && printable(written);
      if (comment) remarks.push({ name, column, comment });
    });
  }
  return remarks;
}
