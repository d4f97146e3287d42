/** Actions by `KeyboardEvent.key`. "Mod+f" is Ctrl-F or Cmd-F, and Shift goes first: "Shift+Mod+g". */
export type Shortcuts = Record<string, (() => void) | undefined>;

/** React Native reports no hardware keys on phones, so every shortcut also needs a control. */
export const useShortcuts: (shortcuts: Shortcuts) => void = () => undefined;
