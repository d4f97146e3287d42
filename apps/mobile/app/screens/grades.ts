import type { FeatureEntry } from '../entries';

export const grades: FeatureEntry = {
  screens: {},
};
