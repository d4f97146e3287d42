import type { FeatureEntry } from '../entries';

export const library: FeatureEntry = {
  screens: {},
};
