import { z } from 'zod';
import { role } from './accounts';
import { date, id, idList, line, optionalLine, replicated, timestamp } from './fields';
import { grading } from './grading';
import { maxCount, maxLength } from './limits';
import { problem } from './problems';
import { defineRoutes, list, listQuery } from './route';

/** A group as one viewer sees it. Once they are no longer in it, it is `deleted`. */
export const group = z.object({
  id,
  teacherId: id,
  /** Whether the viewer is its teacher. */
  teaches: z.boolean(),
  teacherName: z.string(),
  teacherEmail: z.string(),
  name: z.string(),
  subject: z.string(),
  term: z.string(),
  /** Sent to the group's teacher only. */
  joinCode: z.string().optional(),
  /** Likewise, once she has set up a term grade. */
  grading: grading.optional(),
  createdAt: timestamp,
  archived: z.boolean(),
  /** Whether it takes no new members. Sent to the group's teacher only. */
  closed: z.boolean().optional(),
  /** Set if the viewer has handed it to a colleague: whether they have asked for it back. */
  asksToTeach: z.boolean().optional(),
  /** When the viewer joined. For the teacher, when the group was created. */
  joinedAt: timestamp,
  /** Rises when more of its history becomes the viewer's to see, which must then be fetched. */
  joinedStamp: timestamp,
  /** Whether the viewer is muted. */
  muted: z.boolean(),
  ...replicated,
});
export type Group = z.infer<typeof group>;

/** What a teacher adds to a student's term. Each is absent while it is empty. */
export const termDetails = z
  .object({ studentNumber: z.string(), termOverride: z.string(), termComment: z.string() })
  .partial();

const memberStatus = z.enum(['active', 'removed']);

/**
 * Someone who is or was in a group, its teacher aside. Classmates get only the name, to put on
 * comments; the optional fields go to the teacher alone.
 */
export const member = z.object({
  groupId: id,
  userId: id,
  /** It does not follow the profile while they are muted or out. Empty for a deleted account. */
  displayName: z.string(),
  /** Set if they were once the group's teacher. */
  taught: z.literal(true).optional(),
  /** The account's. A colleague is a member, but is not in the register. */
  role: role.optional(),
  status: memberStatus.optional(),
  /** Removed by their own choice, so only they can bring themselves back, with the code. */
  left: z.boolean().optional(),
  joinedAt: timestamp.optional(),
  joinedStamp: timestamp.optional(),
  email: z.string().optional(),
  registerName: z.string().nullable().optional(),
  muted: z.boolean().optional(),
  /** Set while a former teacher asks for the group back. */
  asksToTeach: z.literal(true).optional(),
  ...termDetails.shape,
  ...replicated,
});
export type Member = z.infer<typeof member>;

/** Whether a member, as their teacher sees them, has a row in the gradebook and its exports. */
export const isInRegister = (someone: Member): boolean =>
  someone.status === 'active' && someone.role !== 'teacher';

const groupDetails = z.object({
  name: line(maxLength.groupName),
  subject: line(maxLength.subject),
  term: line(maxLength.term),
});

/** The address that opens the join form with this code, on the server at `origin`. */
export const joinLink = (origin: string, code: string): string => `${origin}/app/join?code=${code}`;

/**
 * The code, or a pasted link or invitation that holds it. A code of the wrong length is simply not
 * found, so only emptiness is a form error.
 */
const typedCode = z
  .string(problem('required'))
  .normalize('NFKC')
  .overwrite((text) => /\/join\?code=(\w+)/i.exec(text)?.[1] ?? text)
  .overwrite((code) => code.replace(/[\s\p{Pd}\p{C}]/gu, '').toUpperCase())
  .min(1, problem('required'));

export const groupRoutes = defineRoutes({
  listGroups: {
    method: 'GET',
    path: '/groups',
    summary: 'The groups you teach or are in',
    query: listQuery,
    reply: list(group),
  },
  createGroup: {
    method: 'POST',
    path: '/groups',
    summary: 'Create a group',
    body: groupDetails.extend({ id: id.optional() }),
    reply: group,
    collection: 'groups',
  },
  copyGroup: {
    method: 'POST',
    path: '/groups/:id/copy',
    summary: 'Create a group with the books, assessments and grading of one you teach',
    body: groupDetails.extend({
      id: id.optional(),
      materialIds: idList(maxCount.copiedMaterials)
        .optional()
        .describe('Without it, all its books'),
      gradebook: z.boolean().default(true).describe('Whether to copy assessments and grading'),
      firstDate: date.optional().describe('Of the first assessment. The others move with it'),
    }),
    reply: group,
    collection: 'groups',
  },
  joinGroup: {
    method: 'POST',
    path: '/groups/join',
    summary: 'Join a group by its code',
    body: z.object({ code: typedCode }),
    reply: group,
    collection: 'groups',
  },
  updateGroup: {
    method: 'PATCH',
    path: '/groups/:id',
    summary: 'Rename a group, archive or restore it, or close or open it to newcomers',
    body: groupDetails.extend({ archived: z.boolean(), closed: z.boolean() }).partial(),
    reply: group,
    collection: 'groups',
  },
  changeJoinCode: {
    method: 'POST',
    path: '/groups/:id/code',
    summary: 'Replace the join code',
    reply: group,
    collection: 'groups',
  },
  handOverGroup: {
    method: 'PUT',
    path: '/groups/:id/teacher',
    summary: 'Hand a group to a colleague who is in it, and stay as a member',
    body: z.object({ userId: id }),
    reply: group,
    collection: 'groups',
  },
  askToTeach: {
    method: 'PUT',
    path: '/groups/:id/teacher-request',
    summary: 'Ask for a group back that you handed over, or withdraw the request',
    body: z.object({ asksToTeach: z.boolean() }),
    reply: group,
    collection: 'groups',
  },
  leaveGroup: { method: 'POST', path: '/groups/:id/leave', summary: 'Leave a group' },
  listMembers: {
    method: 'GET',
    path: '/groups/:id/members',
    summary: 'The members of a group you teach',
    query: listQuery,
    reply: list(member),
  },
  updateMember: {
    method: 'PATCH',
    path: '/groups/:id/members/:userId',
    summary:
      'Mute a member, set their register name (empty clears it), let them back, or decline their request to teach',
    body: z
      .object({
        muted: z.boolean(),
        registerName: optionalLine(maxLength.displayName).nullable(),
        status: z.literal('active'),
        asksToTeach: z.literal(false),
      })
      .partial(),
    reply: member,
    collection: 'members',
  },
  removeMember: {
    method: 'DELETE',
    path: '/groups/:id/members/:userId',
    summary: 'Remove a member',
  },
});
