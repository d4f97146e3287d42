export {};

declare module '@/components/navigation' {
  interface Routes {
    JoinGroup: undefined;
    /** Without an id, it creates a group. */
    GroupForm: { groupId: string } | undefined;
    /** The teacher's code, members and settings, or what a member needs to know. */
    Group: { groupId: string };
  }
}
