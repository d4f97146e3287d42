import { BookDetailsRecorder, NotesScreen } from '@/features/notes';
import type { FeatureEntry } from '../entries';

export const notes: FeatureEntry = {
  screens: { BookNotes: { component: NotesScreen, path: 'materials/:materialId/notes' } },
  Companion: BookDetailsRecorder,
};
