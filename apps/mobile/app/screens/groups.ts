import type { FeatureEntry } from '../entries';

export const groups: FeatureEntry = {
  screens: {},
};
