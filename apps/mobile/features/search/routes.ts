export type LibrarySearchParams = { query?: string } | undefined;

declare module '@/components/navigation' {
  interface Routes {
    LibrarySearch: LibrarySearchParams;
  }
}
