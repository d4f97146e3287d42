export { confirmPlainHttp } from './confirmPlainHttp';
export { emailInput } from './emailInput';
export { SignInScreen } from './SignInScreen';
export { SignUpScreen } from './SignUpScreen';
export { StaySignedInSwitch, useOfferToStaySignedIn } from './staySignedIn';

declare module '@/components/navigation' {
  interface Routes {
    SignIn: undefined;
    SignUp: undefined;
  }
}
