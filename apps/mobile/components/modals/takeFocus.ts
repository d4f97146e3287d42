import type { View } from 'react-native';

/** A ref that brings someone who uses a hardware keyboard to a button as it appears. */
export const takeFocus = (button: View | null): void => button?.focus();
