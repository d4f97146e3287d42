import type { Group } from '@textbook/contract';
import type { GradeTable } from '@textbook/gradebook';

/** What each of the three views of a gradebook is given. */
export interface ViewProps {
  group: Group;
  table: GradeTable;
  onRefresh: () => Promise<unknown>;
}
