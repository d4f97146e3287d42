export { emailInput } from './emailInput';
export { SignInScreen } from './SignInScreen';
export { SignUpScreen } from './SignUpScreen';

declare module '@/components/navigation' {
  interface Routes {
    SignIn: undefined;
    SignUp: undefined;
  }
}
