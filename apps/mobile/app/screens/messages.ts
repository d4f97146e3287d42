import type { FeatureEntry } from '../entries';

export const messages: FeatureEntry = {
  screens: {},
};
