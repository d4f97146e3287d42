export {};

declare module '@/components/navigation' {
  interface Routes {
    Activity: undefined;
  }
}
