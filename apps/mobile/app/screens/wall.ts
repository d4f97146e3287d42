import type { FeatureEntry } from '../entries';

export const wall: FeatureEntry = {
  screens: {},
};
