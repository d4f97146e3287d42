import { useEffect, useEffectEvent } from 'react';
import type { Shortcuts } from './useShortcuts';

const takesText = (target: EventTarget | null): boolean =>
  target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;

/** The keys that a text field has no use for. */
const OVER_TEXT = /^(Shift\+)?Mod\+[fg]$/;

function nameOf({ key, ctrlKey, metaKey, shiftKey }: KeyboardEvent): string {
  const chord = ctrlKey || metaKey ? `Mod+${key.toLowerCase()}` : key;
  // Shift is part of how some keyboards type a sign such as "+".
  return shiftKey && /^[a-z ]/i.test(key) ? `Shift+${chord}` : chord;
}

/** Runs shortcuts while the caller is mounted, except under a dialog or in the middle of typing. */
export function useShortcuts(shortcuts: Shortcuts): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const name = nameOf(event);
    const action = shortcuts[name];
    if (!action || event.altKey || event.isComposing) return;
    if (takesText(event.target) && !OVER_TEXT.test(name)) return;
    if (document.querySelector('[aria-modal="true"]')) return;
    event.preventDefault();
    action();
  });

  useEffect(() => {
    // Captured, because text inputs stop their key events from bubbling.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, []);
}
