import { createAssessment, deleteAssessment, updateAssessment } from './assessments';
import { getGradebook, putGrade } from './grades';

export { readAssessmentChanges } from './assessments';
export { readGradeChanges } from './grades';

export const gradeHandlers = {
  getGradebook,
  createAssessment,
  updateAssessment,
  deleteAssessment,
  putGrade,
};
