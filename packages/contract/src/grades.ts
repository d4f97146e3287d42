import { z } from 'zod';
import { fieldTimes } from './edits';
import {
  date,
  id,
  idList,
  instant,
  line,
  optionalLine,
  optionalText,
  replicated,
  text,
  timestamp,
} from './fields';
import { assessmentKind, gradingDetails } from './grading';
import { group, member, termDetails } from './groups';
import { maxCount, maxLength, maxScoreLimit } from './limits';
import { markReport, markStatus, statusFitsScore } from './marks';
import { problem } from './problems';
import { defineRoutes } from './route';

export const assessment = z.object({
  id,
  groupId: id,
  kind: assessmentKind,
  title: z.string(),
  date: z.string().meta({ format: 'date' }),
  maxScore: z.number(),
  /** See `categoryOf`. */
  categoryId: id.nullable().optional(),
  ...replicated,
});
export type Assessment = z.infer<typeof assessment>;

export const grade = z.object({
  assessmentId: id,
  studentId: id,
  groupId: id,
  score: z.number().nullable(),
  /** These two are absent from a grade that a device stored under version 1. */
  status: markStatus.nullable().optional(),
  late: z.boolean().optional(),
  comment: z.string(),
  /** What the student was last told by `sendMarks`. */
  sent: markReport.optional(),
  updatedAt: timestamp,
  fieldTimes,
  ...replicated,
});
export type Grade = z.infer<typeof grade>;

const points = z
  .number(problem('required'))
  .max(maxScoreLimit, problem('tooLarge', maxScoreLimit))
  .refine((value) => Math.round(value * 100) / 100 === value, problem('decimals'));

export const assessmentDetails = z.object({
  kind: assessmentKind,
  title: line(maxLength.assessmentTitle),
  date,
  maxScore: points.positive(problem('notPositive')),
  categoryId: id.nullable().optional(),
});

const gradeEdit = z
  .object({
    score: points.nonnegative(problem('negative')).nullable().optional(),
    status: markStatus.nullable().optional(),
    late: z.boolean().optional(),
    comment: optionalText(maxLength.gradeComment).optional(),
    updatedAt: instant.optional(),
    fieldTimes,
  })
  .refine(
    ({ score, status, late, comment }) =>
      [score, status, late, comment].some((value) => value !== undefined),
    {
      path: ['score'],
      error: problem('required'),
    },
  )
  .refine(statusFitsScore, {
    path: ['score'],
    error: 'Excused work has no score, and missing work has 0',
  });

export const gradeRoutes = defineRoutes({
  getGradebook: {
    method: 'GET',
    path: '/groups/:id/grades',
    summary: 'The active students of a group you teach, with its assessments and their grades',
    reply: z.object({
      group,
      schoolName: z.string().optional(),
      students: z.array(
        z.object({
          id,
          displayName: z.string(),
          email: z.string(),
          registerName: z.string().nullable(),
          ...termDetails.shape,
        }),
      ),
      assessments: z.array(assessment),
      grades: z.array(grade),
    }),
  },
  createAssessment: {
    method: 'POST',
    path: '/groups/:id/assessments',
    summary: 'Add an assessment',
    body: assessmentDetails.extend({ id: id.optional() }),
    reply: assessment,
    collection: 'assessments',
  },
  updateAssessment: {
    method: 'PATCH',
    path: '/assessments/:id',
    summary: 'Edit an assessment; a maximum below a score is refused, naming who has it',
    body: assessmentDetails.partial(),
    reply: assessment,
    collection: 'assessments',
  },
  deleteAssessment: {
    method: 'DELETE',
    path: '/assessments/:id',
    summary: 'Delete an assessment with its grades',
  },
  putGrade: {
    method: 'PUT',
    path: '/assessments/:id/grades/:studentId',
    summary:
      'Set a score or status, the late flag or a comment; for each, the later `updatedAt` wins',
    body: gradeEdit,
    reply: grade,
    collection: 'grades',
  },
  putGrades: {
    method: 'PUT',
    path: '/assessments/:id/grades',
    summary: 'Set several students’ grades, each as `putGrade` does: all of them, or none',
    body: z.object({
      grades: z
        .array(gradeEdit.safeExtend({ studentId: id }))
        .max(maxCount.gradeBatch, problem('tooMany', maxCount.gradeBatch)),
    }),
    reply: z.object({ items: z.array(grade) }),
    collection: 'grades',
  },
  updateGrading: {
    method: 'PATCH',
    path: '/groups/:id/grading',
    summary: 'Set up, change or turn off the term grade of a group',
    body: gradingDetails.partial(),
    reply: group,
    collection: 'groups',
  },
  copyGrading: {
    method: 'POST',
    path: '/groups/:id/grading/copy',
    summary: 'Give other groups that you teach the grading of this one',
    body: z.object({ groupIds: idList(maxCount.targetGroups).min(1, problem('chooseGroup')) }),
    reply: z.object({ items: z.array(group) }),
    collection: 'groups',
  },
  updateTermDetails: {
    method: 'PATCH',
    path: '/groups/:id/grades/:studentId',
    summary: 'Set a student’s number, term comment or overriding grade; empty clears one',
    body: z
      .object({
        studentNumber: optionalLine(maxLength.studentNumber),
        termOverride: optionalLine(maxLength.gradeLabel),
        termComment: optionalText(maxLength.termComment),
      })
      .partial(),
    reply: member,
    collection: 'members',
  },
  /**
   * Each message names the mark that it tells of. It is sent only if that is the student's mark now,
   * and is not what they were last told.
   */
  sendMarks: {
    method: 'POST',
    path: '/assessments/:id/messages',
    summary: 'Send students their own marks as private messages, once each',
    body: z.object({
      messages: z
        .array(z.object({ studentId: id, mark: markReport, body: text(maxLength.message) }))
        .max(maxCount.markMessages, problem('tooMany', maxCount.markMessages)),
    }),
    reply: z.object({
      items: z.array(
        z.object({
          studentId: id,
          outcome: z.enum(['sent', 'alreadySent', 'changed', 'unreachable']),
        }),
      ),
    }),
  },
});
