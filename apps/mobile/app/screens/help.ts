import { HelpScreen, SupportScreen } from '@/features/help';
import type { FeatureEntry } from '../entries';

export const help: FeatureEntry = {
  screens: {
    Help: { component: HelpScreen, path: 'help' },
    Support: { component: SupportScreen, path: 'help/contact' },
  },
};
