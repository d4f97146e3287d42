// A phone has the whole app from the start. See the twin for what a browser does.
export { defineBackgroundCatchUp as prepareSignedIn } from '@/features/push';
export { SignedInScreens as SignedIn } from './SignedInScreens';

export const SignedInPrefetch = (): null => null;
