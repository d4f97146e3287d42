import { z } from 'zod';
import { setEdit } from './edits';
import {
  chosenInstant,
  id,
  idList,
  localInstant,
  optionalLine,
  optionalText,
  pageNumber,
  rects,
  replicated,
  text,
  timestamp,
} from './fields';
import { assessmentDetails } from './grades';
import { maxCount, maxLength } from './limits';
import { problem } from './problems';
import { defineRoutes, list, listQuery } from './route';

/** A passage of a book. Its rectangles hold only for that version. */
export const quote = z.object({
  materialId: id,
  version: z.int32().min(1),
  page: pageNumber,
  /** The number printed on that page, for those who have not downloaded the book. */
  label: optionalText(maxLength.pageLabel).optional(),
  text: optionalText(maxLength.passage),
  rects: rects.default([]),
});
/** Replies hold what was stored, which the rules for typed input may since have come to refuse. */
const storedQuote = quote.extend({ text: z.string(), label: z.string().optional() });
export type Quote = z.infer<typeof quote>;

export const post = z.object({
  id,
  /** The `id` it was sent with, common to the copies on each target group's wall. */
  batchId: id,
  groupId: id,
  authorId: id,
  /** May be empty. */
  title: z.string(),
  body: z.string(),
  /** Makes it homework, which members can tick. */
  dueAt: timestamp.nullable(),
  /** Its assessment in the gradebook, which may since have been deleted. `null` for members. */
  assessmentId: id.nullable(),
  /** It only announces a material, whose title is its `body`. It follows a rename or a withdrawal. */
  automatic: z.boolean(),
  materialIds: z.array(id),
  quote: storedQuote.nullable(),
  /** When it appeared on the wall. */
  createdAt: timestamp,
  editedAt: timestamp.nullable(),
  /** Set until it appears. Meanwhile only the teacher is sent it. */
  scheduledFor: timestamp.nullable(),
  pinned: z.boolean(),
  commentsClosed: z.boolean(),
  ...replicated,
});
export type Post = z.infer<typeof post>;

/** Devices hold the comments and count them, so only lists carry the count. */
const countedPost = post.extend({ commentCount: z.int() });

const commentKind = z.enum(['comment', 'question']);

export const comment = z.object({
  id,
  postId: id,
  groupId: id,
  /** `null` once the author's account is deleted. */
  authorId: id.nullable(),
  /** The comment it replies to, which may since have been deleted. */
  parentId: id.nullable(),
  kind: commentKind,
  body: z.string(),
  quote: storedQuote.nullable(),
  createdAt: timestamp,
  /** What read marks go by. `null` for a comment from before there were any, which is never unread. */
  createdStamp: timestamp.nullable(),
  /** `null` for all but questions. */
  questionState: z.enum(['open', 'answered', 'closed']).nullable(),
  endorsed: z.boolean(),
  ...replicated,
});
export type Comment = z.infer<typeof comment>;

/** A member's report of a comment, for the teacher alone. It outlasts the comment and its post. */
export const report = z.object({
  id,
  groupId: id,
  postId: id,
  commentId: id,
  /** The comment's. `null` once that account is deleted. */
  authorId: id.nullable(),
  /** `null` once that account is deleted, and for a comment of the teacher's own. */
  reporterId: id.nullable(),
  body: z.string(),
  quote: storedQuote.nullable(),
  createdAt: timestamp,
  /** Until the teacher closes it or deletes the comment. It is erased 30 days later. */
  open: z.boolean(),
  ...replicated,
});
export type Report = z.infer<typeof report>;

const postScope = z.enum(['group', 'all']);
export type PostScope = z.infer<typeof postScope>;
const scopeQuery = z.object({ scope: postScope.default('group') });

const { maxScore } = assessmentDetails.shape;
const dueAtByGroup = z
  .record(id, localInstant.nullable())
  .describe('In place of `dueAt`, for the groups whose ids it names');

export const wallRoutes = defineRoutes({
  listPosts: {
    method: 'GET',
    path: '/groups/:id/posts',
    summary: 'A wall, newest first',
    query: listQuery,
    reply: list(countedPost),
  },
  getPost: { method: 'GET', path: '/posts/:id', summary: 'One post', reply: countedPost },
  createPost: {
    method: 'POST',
    path: '/posts',
    summary: 'Post to each of the groups, or to none; attachments are shared when it appears',
    body: z.object({
      id: id.optional(),
      title: optionalLine(maxLength.postTitle).default(''),
      body: text(maxLength.post),
      dueAt: localInstant.nullable().default(null),
      dueAtByGroup: dueAtByGroup.default({}),
      maxScore: maxScore
        .nullable()
        .default(null)
        .describe('Adds it to each group’s gradebook as homework. It needs a due date'),
      groupIds: idList(maxCount.targetGroups).min(1, problem('chooseGroup')),
      materialIds: idList(maxCount.attachments).default([]),
      quote: quote.nullable().default(null),
      scheduledFor: chosenInstant.nullable().default(null),
    }),
    reply: list(countedPost),
    collection: 'posts',
  },
  updatePost: {
    method: 'PATCH',
    path: '/posts/:id',
    summary: 'Edit, pin or close a post, or move a scheduled one (`null` posts it now)',
    query: scopeQuery,
    body: z
      .object({
        title: optionalLine(maxLength.postTitle),
        body: text(maxLength.post),
        dueAt: localInstant.nullable(),
        dueAtByGroup,
        maxScore: maxScore
          .nullable()
          .describe('Adds it to the gradebook. `null` takes it out, unless it has grades'),
        materialIds: setEdit(maxCount.attachments),
        pinned: z.boolean(),
        commentsClosed: z.boolean(),
        scheduledFor: chosenInstant.nullable(),
      })
      .partial(),
    reply: list(countedPost),
    collection: 'posts',
  },
  deletePost: {
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Delete a post with its comments',
    query: scopeQuery,
  },
  getPostReaders: {
    method: 'GET',
    path: '/posts/:id/readers',
    summary: 'Which active members have seen a post',
    reply: z.object({ seen: z.array(id), unseen: z.array(id) }),
  },
  listComments: {
    method: 'GET',
    path: '/posts/:id/comments',
    summary: 'A post’s comments, oldest first',
    query: listQuery,
    reply: list(comment),
  },
  addComment: {
    method: 'POST',
    path: '/posts/:id/comments',
    summary: 'Comment, ask or reply',
    body: z.object({
      id: id.optional(),
      body: text(maxLength.comment),
      kind: commentKind.default('comment'),
      parentId: id.nullable().default(null),
      quote: quote.nullable().default(null),
    }),
    reply: comment,
    collection: 'comments',
  },
  setQuestionState: {
    method: 'PUT',
    path: '/comments/:id/question',
    summary: 'Close or reopen your question',
    body: z.object({ state: z.enum(['open', 'closed']) }),
    reply: comment,
    collection: 'comments',
  },
  endorseReply: {
    method: 'PUT',
    path: '/comments/:id/endorsement',
    summary: 'Endorse a reply as the answer, or take that back; gives the reply and its question',
    body: z.object({ endorsed: z.boolean() }),
    reply: list(comment),
    collection: 'comments',
  },
  deleteComment: {
    method: 'DELETE',
    path: '/comments/:id',
    summary: 'Delete your comment, or any in a group you teach',
  },
  deleteMemberComments: {
    method: 'DELETE',
    path: '/groups/:id/members/:userId/comments',
    summary: 'Delete all that a member, past or present, has written on the wall',
  },
  reportComment: {
    method: 'POST',
    path: '/comments/:id/reports',
    summary: 'Report a comment to the group’s teacher; a repeat changes nothing',
  },
  closeReports: {
    method: 'POST',
    path: '/comments/:id/reports/close',
    summary: 'Close the reports on a comment, and leave the comment as it is',
    reply: list(report),
    collection: 'reports',
  },
});
