import { DownloadKeeper } from '@/features/downloads';
import type { FeatureEntry } from '../entries';

export const library: FeatureEntry = {
  screens: {},
  Companion: DownloadKeeper,
};
