import { SignInScreen, SignUpScreen } from '@/features/auth';
import { InvitationScreen } from '@/features/invitation';
import type { FeatureEntry } from '../entries';

export const auth: FeatureEntry = {
  screens: {
    SignIn: { component: SignInScreen, path: 'sign-in' },
    SignUp: { component: SignUpScreen, path: 'sign-up' },
    Invitation: { component: InvitationScreen, path: 'join' },
  },
};
