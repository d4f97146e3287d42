export {};

declare module '@/components/navigation' {
  interface Routes {
    Wall: { groupId: string };
    /** With a `commentId`, it opens at that comment. */
    Post: { postId: string; commentId?: string };
    WallQuestions: { groupId: string };
    WallSearch: { groupId: string };
    ScheduledPosts: { groupId: string };
    Questions: undefined;
  }
}
