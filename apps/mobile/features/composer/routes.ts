export {};

declare module '@/components/navigation' {
  interface Routes {
    /** A new post. `from` is the group, book or reused post whose draft it continues. */
    Compose: { from: string };
    EditPost: { postId: string };
  }
}
