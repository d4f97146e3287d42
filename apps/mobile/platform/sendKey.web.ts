import type { TextInputKeyPressEvent } from 'react-native';

export const hasRealKeyboard = (): boolean => matchMedia('(pointer: fine)').matches;

/** At a real keyboard Enter sends, unless Shift is held or it confirms an input method's word. */
export function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing } = nativeEvent as unknown as KeyboardEvent;
  return key === 'Enter' && !shiftKey && !isComposing && hasRealKeyboard();
}
