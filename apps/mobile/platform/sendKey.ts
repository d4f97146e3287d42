import type { TextInputKeyPressEvent } from 'react-native';

/** Whether a field can take the focus without a keyboard rising over the screen. */
export const hasRealKeyboard = (): boolean => false;

/** On a phone, Return starts a new line and only the button sends. */
export const isSendKey: (event: TextInputKeyPressEvent) => boolean = () => false;
