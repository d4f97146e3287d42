export { colorOf, markColors } from '@/features/notes';

/** A page's paper need not follow the theme, so what is drawn on it has colours of its own. */
export const paperColors = {
  selection: '#2f8fff55',
  handle: '#0a74e6',
  hit: '#ffc53d99',
  hitRing: '#e05a00',
  quote: '#48c1ff66',
  pinInk: '#2f3035',
};
