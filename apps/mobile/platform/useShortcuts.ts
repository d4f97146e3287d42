/** Actions by `KeyboardEvent.key`. "Mod+f" is Ctrl-F or Cmd-F, and "Shift+F3" is what it says. */
export type Shortcuts = Record<string, (() => void) | undefined>;

/** React Native reports no hardware keys on phones, so every shortcut also needs a control. */
export const useShortcuts: (shortcuts: Shortcuts) => void = () => undefined;
