import { useEffect, useEffectEvent } from 'react';

export function usePaste(take: (text: string) => boolean): void {
  const onPaste = useEffectEvent((event: ClipboardEvent) => {
    if (take(event.clipboardData?.getData('text/plain') ?? '')) event.preventDefault();
  });

  useEffect(() => {
    document.addEventListener('paste', onPaste, true);
    return () => document.removeEventListener('paste', onPaste, true);
  }, []);
}
