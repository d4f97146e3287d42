// In browsers the page itself makes room for the keyboard. The library would do nothing there but
// bring Reanimated into the first visit.
export { Fragment as KeyboardProvider } from 'react';
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';

export const useKeyboardHeight = (): number => 0;
