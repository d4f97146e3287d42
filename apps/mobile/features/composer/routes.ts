export {};

declare module '@/components/navigation' {
  interface Routes {
    /** A new post. `from` is the group or book whose draft it continues. */
    Compose: { from: string };
    EditPost: { postId: string };
  }
}
