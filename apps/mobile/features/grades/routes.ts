import '@/components/navigation';

declare module '@/components/navigation' {
  interface Routes {
    Grades: { groupId: string };
    AssessmentForm: { groupId: string; assessmentId?: string };
    Scores: { groupId: string; assessmentId: string };
    SendMarks: { groupId: string; assessmentId: string };
    Grading: { groupId: string };
    LostMarks: undefined;
    /** With an assessment, the sheet is taken to be about that one. */
    ImportScores: { groupId: string; assessmentId?: string };
    StudentGrades: { groupId: string; studentId: string };
    /** With a student, it starts on that student's report. */
    GradeExport: { groupId: string; studentId?: string };
  }
}
