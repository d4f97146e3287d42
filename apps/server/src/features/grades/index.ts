import { createAssessment, deleteAssessment, updateAssessment } from './assessments';
import { getGradebook, putGrade } from './grades';

export { assessments, grades } from './collections';

export const gradeHandlers = {
  getGradebook,
  createAssessment,
  updateAssessment,
  deleteAssessment,
  putGrade,
};
