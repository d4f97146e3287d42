export { ActivityScreen } from './ActivityScreen';
export { NewMembers } from './NewMembers';
export {
  selectNewMembers,
  selectRequests,
  selectUnreadReplies,
  useActivityCount,
} from './selectors';
