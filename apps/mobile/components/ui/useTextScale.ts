import { useWindowDimensions } from 'react-native';

/** iOS offers 357%, at which a header and a footer leave no room between them. */
export const MAX_TEXT_SCALE = 2;

/** How much larger than usual text is drawn, for sizes that have to grow with it. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
}
