import type { FeatureEntry } from '../entries';

export const reader: FeatureEntry = {
  screens: {},
};
