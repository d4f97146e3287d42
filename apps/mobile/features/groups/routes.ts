export {};

declare module '@/components/navigation' {
  interface Routes {
    /** A join link brings the code. */
    JoinGroup: { code?: string } | undefined;
    /** The same link, while nobody is signed in. */
    Invitation: { code?: string } | undefined;
    /** Without an id, it creates a group, which `from` starts from an old one. */
    GroupForm: { groupId?: string; from?: string } | undefined;
    /** The teacher's code, members and settings, or what a member needs to know. */
    Group: { groupId: string };
  }
}
