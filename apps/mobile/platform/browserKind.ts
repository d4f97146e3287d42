/** An iPad calls itself a Mac, but no Mac has a touch screen. */
export const isIos: boolean =
  /iPhone|iPad/.test(navigator.userAgent) ||
  (navigator.userAgent.includes('Macintosh') && navigator.maxTouchPoints > 1);

export const isPhone: boolean = isIos || /Android|Mobi/.test(navigator.userAgent);

export const isInstalled = (): boolean =>
  matchMedia('(display-mode: standalone), (display-mode: minimal-ui)').matches;
