import { ActivityScreen } from '@/features/activity';
import { ReplyDraftWatcher } from '@/features/comments';
import { ComposeScreen, EditPostScreen } from '@/features/composer';
import { DueScreen } from '@/features/due';
import {
  PostScreen,
  QuestionsScreen,
  ScheduledPostsScreen,
  WallQuestionsScreen,
  WallScreen,
  WallSearchScreen,
} from '@/features/wall';
import type { FeatureEntry } from '../entries';

export const wall: FeatureEntry = {
  screens: {
    Wall: { component: WallScreen, path: 'groups/:groupId' },
    WallQuestions: { component: WallQuestionsScreen, path: 'groups/:groupId/questions' },
    WallSearch: { component: WallSearchScreen, path: 'groups/:groupId/search' },
    ScheduledPosts: { component: ScheduledPostsScreen, path: 'groups/:groupId/scheduled' },
    Post: { component: PostScreen, path: 'posts/:postId' },
    EditPost: { component: EditPostScreen, path: 'posts/:postId/edit' },
    Compose: { component: ComposeScreen, path: 'compose/:from' },
    Due: { component: DueScreen, path: 'homework' },
    Questions: { component: QuestionsScreen, path: 'questions' },
    Activity: { component: ActivityScreen, path: 'activity' },
  },
  Companion: ReplyDraftWatcher,
};
