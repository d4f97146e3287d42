export {};

declare module '@/components/navigation' {
  interface Routes {
    Thread: { threadId: string };
    NewMessage: undefined;
  }
}
