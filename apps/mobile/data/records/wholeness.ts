import type { AccountState } from '../store';
import { selectRecord, selectRecords } from './selectors';

// Until a part is whole, that a record is missing from it does not mean that there is none.

/** The Library, the list of groups, messages, the schedule and annotations. */
export const selectOwnRecordsAreWhole = ({ sync }: AccountState): boolean =>
  sync.ownVersions !== null;

/** A group's members, posts, comments, assessments and grades, as far as this app can read them. */
export function selectGroupIsWhole(state: AccountState, groupId: string): boolean {
  const group = selectRecord(state, 'groups', groupId);
  return group !== undefined && state.sync.groups[groupId]?.joinedStamp === group.joinedStamp;
}

/** Also that no member, assessment or grade was skipped as unreadable. Figures and exports need this. */
export function selectGradebookIsWhole(state: AccountState, groupId: string): boolean {
  return selectGroupIsWhole(state, groupId) && !state.sync.groups[groupId]?.skippedBy;
}

/** The account's own records, and every group that is not archived. */
export function selectCurrentRecordsAreWhole(state: AccountState): boolean {
  return (
    selectOwnRecordsAreWhole(state) &&
    selectRecords(state, 'groups').every(
      ({ id, archived }) => archived || selectGroupIsWhole(state, id),
    )
  );
}
