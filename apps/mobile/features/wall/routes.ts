export {};

declare module '@/components/navigation' {
  interface Routes {
    Wall: { groupId: string };
    /** With a `commentId`, it opens at that comment. */
    Post: { postId: string; commentId?: string };
    /** A new post, which starts out addressed to this group. */
    Compose: { groupId: string };
    EditPost: { postId: string };
    WallSearch: { groupId: string };
    ScheduledPosts: { groupId: string };
    Questions: undefined;
  }
}
