export { HelpScreen } from './HelpScreen';
export { SupportScreen } from './SupportScreen';

declare module '@/components/navigation' {
  interface Routes {
    Support: { email?: string } | undefined;
  }
}
