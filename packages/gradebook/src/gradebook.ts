import type { Grading, Mark } from '@textbook/contract';

export interface Student {
  id: string;
  displayName: string;
  email?: string | null;
  /** The teacher's name for this student, which replaces the display name. */
  registerName?: string | null;
  /** Absent means active. */
  status?: 'active' | 'removed';
  studentNumber?: string;
  /** The term grade that the teacher gives in place of the one worked out. */
  termOverride?: string;
  termComment?: string;
}

export type AssessmentKind = 'homework' | 'quiz';

export interface Assessment {
  id: string;
  kind: AssessmentKind;
  title: string;
  /** `YYYY-MM-DD`. */
  date: string;
  maxScore: number;
  categoryId?: string | null;
}

export interface Grade extends Mark {
  assessmentId: string;
  studentId: string;
  comment: string;
}

/** What this package reads of a `GET /groups/:id/grades` reply. */
export interface Gradebook {
  group: { name: string; subject: string; term: string; teacherName?: string; grading?: Grading };
  schoolName?: string;
  students: readonly Student[];
  assessments: readonly Assessment[];
  grades: readonly Grade[];
}
