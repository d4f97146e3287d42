import { createAssessment, deleteAssessment, updateAssessment } from './assessments';
import { getGradebook, putGrade, putGrades } from './grades';
import { sendMarks } from './sendMarks';
import { copyGrading, updateGrading, updateTermDetails } from './term';

export { addAssessment, changeAssessment, removeAssessment } from './assessments';
export { assessments, grades } from './collections';
export { copyGradebookSetUp } from './term';

export const gradeHandlers = {
  getGradebook,
  createAssessment,
  updateAssessment,
  deleteAssessment,
  putGrade,
  putGrades,
  updateGrading,
  copyGrading,
  updateTermDetails,
  sendMarks,
};
