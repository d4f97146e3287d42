import type { Journal } from './journal';

const KEY = 'textbook.journal';

export const journal: Journal = {
  read: () => localStorage.getItem(KEY),
  write: (text) => (text === null ? localStorage.removeItem(KEY) : localStorage.setItem(KEY, text)),
  watchClosing(listener) {
    addEventListener('pagehide', listener);
    // A phone's browser may end a hidden page without another event.
    document.addEventListener('visibilitychange', () => document.hidden && listener());
  },
};
