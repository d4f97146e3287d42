import { DownloadUpdater } from '@/features/downloads';
import { EditScreen, UploadScreen } from '@/features/materials';
import type { FeatureEntry } from '../entries';

export const library: FeatureEntry = {
  screens: {
    UploadMaterial: { component: UploadScreen, path: 'upload' },
    EditMaterial: { component: EditScreen, path: 'materials/:materialId/edit' },
  },
  Companion: DownloadUpdater,
};
