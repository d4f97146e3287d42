export { ActivityScreen } from './ActivityScreen';
export { NewMembers } from './NewMembers';
export {
  selectNewMembers,
  selectRequests,
  selectUnreadEntries,
  useActivityCount,
} from './selectors';
