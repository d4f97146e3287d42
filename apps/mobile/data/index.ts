/**
 * The device keeps a copy of what its user may see, in SQLite and mirrored in the store.
 * Screens read the store through `hooks.ts`, and never fetch; they can ask whether a part is whole.
 * They write through `useAccount()`:
 *
 * - `call` for writes that need a connection, and `usePatch` for a form that edits a shared record;
 * - `outbox.add` for writes that can wait, shown meanwhile as their previews;
 * - `save`, `update`, `remove` and `saveGrades` for records that can be edited offline;
 * - `local` for values that stay on the device.
 */
export type { Account } from './account';
export { ApiError, hasCode, type FailureCode } from './api/ApiError';
export { readReply } from './api/readReply';
export { closeAppDevice, openAppDevice } from './appDevice';
export { backoff } from './backoff';
export { coalesce } from './coalesce';
export type { Device } from './device';
export { gradeKey, type GradeEdit } from './edits';
export * from './hooks';
export { defineLocal, selectLocal } from './localValues';
export * from './lostMarks/recovery';
export { lostMarks, type MarkSheet } from './lostMarks/sheets';
export { isPersonal, type OutboxEntry } from './outbox/entry';
export * from './providers';
export * from './records/selectors';
export * from './records/wholeness';
export type { AccountState } from './store';
export { usePatch } from './usePatch';
