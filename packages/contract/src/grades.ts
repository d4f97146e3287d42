import { z } from 'zod';
import { fieldTimes } from './edits';
import { date, id, instant, line, optionalText, replicated, timestamp } from './fields';
import { group } from './groups';
import { maxLength, maxScoreLimit } from './limits';
import { problem } from './problems';
import { defineRoutes } from './route';

const assessmentKind = z.enum(['homework', 'quiz']);

export const assessment = z.object({
  id,
  groupId: id,
  kind: assessmentKind,
  title: z.string(),
  date: z.string().meta({ format: 'date' }),
  maxScore: z.number(),
  ...replicated,
});
export type Assessment = z.infer<typeof assessment>;

export const grade = z.object({
  assessmentId: id,
  studentId: id,
  groupId: id,
  score: z.number().nullable(),
  comment: z.string(),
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
});

export const gradeRoutes = defineRoutes({
  getGradebook: {
    method: 'GET',
    path: '/groups/:id/grades',
    summary: 'The active students of a group you teach, with its assessments and their grades',
    reply: z.object({
      group,
      students: z.array(
        z.object({
          id,
          displayName: z.string(),
          email: z.string(),
          registerName: z.string().nullable(),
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
    summary: 'Set a score, a comment or both; for each, the later `updatedAt` wins',
    body: z
      .object({
        score: points.nonnegative(problem('negative')).nullable().optional(),
        comment: optionalText(maxLength.gradeComment).optional(),
        updatedAt: instant.optional(),
        fieldTimes,
      })
      .refine(({ score, comment }) => score !== undefined || comment !== undefined, {
        path: ['score'],
        error: problem('required'),
      }),
    reply: grade,
    collection: 'grades',
  },
});
