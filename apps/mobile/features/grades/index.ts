import './routes';

export { AssessmentFormScreen } from './AssessmentFormScreen';
export { ExportCleaner } from './export/ExportCleaner';
export { ExportScreen } from './export/ExportScreen';
export { ImportScreen } from './import/ImportScreen';
export { LostMarksAlert, LostMarksNotice, useHasLostMarks } from './lost/LostMarksNotice';
export { LostMarksScreen } from './lost/LostMarksScreen';
export { GradesScreen } from './overview/GradesScreen';
export { ScoresScreen } from './scores/ScoresScreen';
export { SendMarksScreen } from './send/SendMarksScreen';
export { StudentScreen } from './student/StudentScreen';
export { GradingScreen } from './term/GradingScreen';
