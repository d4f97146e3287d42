export interface Student {
  id: string;
  displayName: string;
  email?: string | null;
  /** The teacher's name for this student, which replaces the display name. */
  registerName?: string | null;
  /** Absent means active. */
  status?: 'active' | 'removed';
}

export type AssessmentKind = 'homework' | 'quiz';

export interface Assessment {
  id: string;
  kind: AssessmentKind;
  title: string;
  /** `YYYY-MM-DD`. */
  date: string;
  maxScore: number;
}

export interface Grade {
  assessmentId: string;
  studentId: string;
  score: number | null;
  comment: string;
}

/** What this package reads of a `GET /groups/:id/grades` reply. */
export interface Gradebook {
  group: { name: string; subject: string; term: string };
  students: readonly Student[];
  assessments: readonly Assessment[];
  grades: readonly Grade[];
}
