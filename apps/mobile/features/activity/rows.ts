import type { Group } from '@textbook/contract';
import type { Reports } from '@/features/comments';
import type { Entry } from './entries';

/** Of what is read, the list keeps only the latest. The walls have the rest. */
export const MAX_EARLIER = 100;

export interface ReportEntry {
  kind: 'report';
  key: string;
  group: Group;
  at: string;
  /** Whether it is open. */
  unread: boolean;
  reports: Reports;
}

type Listed = Entry | ReportEntry;
type Section = 'reported' | 'new' | 'earlier';
export type Row = Listed | { kind: 'heading'; key: Section };

/** What has no date waits for an answer, and stands first. */
const newestFirst = (a: Listed, b: Listed): number =>
  b.at === '' || (a.at !== '' && a.at < b.at) ? 1 : -1;

/** Open reports, then what is new, then the rest. `wasNew` stay where the user found them. */
export function arrangeRows(entries: Listed[], wasNew: ReadonlySet<string>): Row[] {
  const sections: Record<Section, Listed[]> = { reported: [], new: [], earlier: [] };
  for (const entry of entries) {
    if (entry.kind === 'report') sections[entry.unread ? 'reported' : 'earlier'].push(entry);
    else sections[entry.unread || wasNew.has(entry.key) ? 'new' : 'earlier'].push(entry);
  }
  return (['reported', 'new', 'earlier'] as const).flatMap((key): Row[] => {
    const rows = sections[key]
      .sort(newestFirst)
      .filter(({ kind }, place) => key !== 'earlier' || kind === 'report' || place < MAX_EARLIER);
    return rows.length > 0 ? [{ kind: 'heading', key }, ...rows] : [];
  });
}
