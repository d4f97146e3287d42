import type { ReactNode } from 'react';
import {
  AssessmentFormScreen,
  ExportCleaner,
  ExportScreen,
  GradesScreen,
  GradingScreen,
  ImportScreen,
  LostMarksAlert,
  LostMarksScreen,
  ScoresScreen,
  SendMarksScreen,
  StudentScreen,
} from '@/features/grades';
import type { FeatureEntry } from '../entries';

const root = 'groups/:groupId/grades';

function Companion(): ReactNode {
  return (
    <>
      <ExportCleaner />
      <LostMarksAlert />
    </>
  );
}

export const grades: FeatureEntry = {
  screens: {
    Grades: { component: GradesScreen, path: root },
    AssessmentForm: { component: AssessmentFormScreen, path: `${root}/assessment` },
    Scores: { component: ScoresScreen, path: `${root}/scores/:assessmentId` },
    ImportScores: { component: ImportScreen, path: `${root}/import` },
    StudentGrades: { component: StudentScreen, path: `${root}/students/:studentId` },
    SendMarks: { component: SendMarksScreen, path: `${root}/scores/:assessmentId/send` },
    Grading: { component: GradingScreen, path: `${root}/term` },
    GradeExport: { component: ExportScreen, path: `${root}/export` },
    LostMarks: { component: LostMarksScreen, path: 'lost-marks' },
  },
  Companion,
};
