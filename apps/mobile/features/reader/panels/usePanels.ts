import { useEffect, useState, type RefObject } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { useIsWide } from '@/components/ui';

type PanelName = 'search' | 'contents';

export interface Panels {
  open: PanelName | null;
  /** Whether the open one hides the page. */
  covering: boolean;
  /** The search stays mounted once it has shown, to be found again as it was left. */
  searchUsed: boolean;
  show: (name: PanelName) => void;
  /** Shows the search, ready for typing. */
  startSearch: () => void;
  close: () => void;
  /** Closes the open one only if it hides the page. */
  uncover: () => void;
}

export function usePanels(first: PanelName | null, field: RefObject<TextInput | null>): Panels {
  const wide = useIsWide();
  const [open, setOpen] = useState(first);
  const [searchUsed, setSearchUsed] = useState(false);
  const [focusRequests, setFocusRequests] = useState(0);
  if (open === 'search' && !searchUsed) setSearchUsed(true);

  useEffect(() => {
    if (focusRequests > 0) field.current?.focus();
  }, [focusRequests, field]);

  function close(): void {
    Keyboard.dismiss();
    setOpen(null);
  }

  return {
    open,
    covering: open !== null && !wide,
    searchUsed,
    show: setOpen,
    startSearch() {
      setOpen('search');
      setFocusRequests((count) => count + 1);
    },
    close,
    uncover: () => (wide ? undefined : close()),
  };
}
