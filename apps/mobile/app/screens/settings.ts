import type { FeatureEntry } from '../entries';

export const settings: FeatureEntry = {
  screens: {},
};
