import type { TextInputKeyPressEvent } from 'react-native';

/** On a phone, Return starts a new line and only the button sends. */
export const isSendKey: (event: TextInputKeyPressEvent) => boolean = () => false;
