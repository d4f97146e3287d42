import type { FeatureEntry } from '../entries';

export const schedule: FeatureEntry = {
  screens: {},
};
