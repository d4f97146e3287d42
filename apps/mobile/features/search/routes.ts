export {};

declare module '@/components/navigation' {
  interface Routes {
    LibrarySearch: undefined;
  }
}
