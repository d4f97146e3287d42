export { GroupsTab, useGroupsBadge } from './GroupsTab';
export { PostScreen } from './PostScreen';
export { QuestionsScreen } from './QuestionsScreen';
export { ScheduledPostsScreen } from './ScheduledPostsScreen';
export { useQuoteAction } from './useQuoteAction';
export { WallScreen } from './Wall';
export { WallQuestionsScreen } from './WallQuestionsScreen';
export { WallSearchScreen } from './WallSearchScreen';
