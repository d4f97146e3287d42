import { randomUUID } from 'node:crypto';
import type { Report } from '@textbook/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Row, Tables } from '../../db/schema';
import type { Write } from '../../db/writer';
import type { Handlers } from '../../http/handler';
import { wholeList } from '../../http/lists';
import { refuse } from '../../refusal';
import type { Services } from '../../services';
import { groupCollection } from '../../sync/groupCollection';
import { ERASURE_DELAY_MS, fromNow } from '../../time';
import { requireTeacher } from '../groups';
import { limitSending } from '../throttles';
import { comments } from './collections';

type ReportRow = Row<'reports'> & { teacherId: string };

const selectReports = (db: Db): SelectQueryBuilder<Tables, 'reports' | 'groups', ReportRow> =>
  db
    .selectFrom('reports')
    .innerJoin('groups', 'groups.id', 'reports.groupId')
    .selectAll('reports')
    .select('groups.teacherId');

function toReport({ eraseAt, teacherId, reporterId, ...row }: ReportRow): Report {
  // The author of a reported comment can be, or become, the group's teacher.
  const reporter = row.authorId === teacherId ? null : reporterId;
  return { ...row, reporterId: reporter, open: eraseAt === null && !row.deleted };
}

export const reports = groupCollection({
  name: 'reports',
  table: 'reports',
  tombstones: true,
  select: selectReports,
  views: { teacher: toReport },
});

export const reportComment: Handlers['reportComment'] = ({ transact, settings, viewer, params }) =>
  transact(async (write) => {
    const { row: comment, standing } = await comments.find(write.db, viewer.id, params.id);
    if (standing.teaches || comment.authorId === viewer.id) refuse('forbidden');
    // A comment that its author was quick to delete can be reported until its text is erased.
    if (comment.deleted && !comment.eraseAt) refuse('notFound');
    const earlier = await selectReports(write.db)
      .where('commentId', '=', comment.id)
      .where('reporterId', '=', viewer.id)
      .executeTakeFirst();
    if (earlier) return;

    await limitSending(write, viewer.id, settings.limits);
    await reports.put(write, {
      id: randomUUID(),
      groupId: comment.groupId,
      postId: comment.postId,
      commentId: comment.id,
      authorId: comment.anonymous ? null : comment.authorId,
      reporterId: viewer.id,
      body: comment.body,
      quote: comment.quote,
      createdAt: write.now,
      eraseAt: null,
      deleted: false,
    });
  });

/** Closes the open reports on a comment, or on all of someone's in a group. */
export function closeOpenReports(
  write: Write,
  about: { commentId: string } | { groupId: string; authorId: string },
): Promise<void> {
  const open = { ...about, eraseAt: null, deleted: false };
  return reports.updateAll(write, open, { eraseAt: fromNow(ERASURE_DELAY_MS) });
}

export const closeReports: Handlers['closeReports'] = ({ transact, viewer, params }) =>
  transact(async (write) => {
    const { row, standing } = await comments.find(write.db, viewer.id, params.id);
    requireTeacher(standing);
    await closeOpenReports(write, { commentId: row.id });
    const rows = await selectReports(write.db).where('commentId', '=', row.id).execute();
    return wholeList(viewer, rows.map(toReport));
  });

/** A closed report goes after as long as a deleted comment's text, from devices too. */
export async function eraseClosedReports(
  { db, transact }: Pick<Services, 'db' | 'transact'>,
  trustedTime: string,
): Promise<void> {
  const due = db.selectFrom('reports').select('id').where('eraseAt', '<=', trustedTime);
  if (!(await due.limit(1).executeTakeFirst())) return;
  const blank = { body: '', quote: null, authorId: null, reporterId: null, eraseAt: null };
  await transact((write) =>
    reports.updateAll(write, (eb) => eb('eraseAt', '<=', trustedTime), { ...blank, deleted: true }),
  );
}

/** For a deleted account. Nobody can reach the groups that it taught, so their reports go. */
export async function anonymiseReports(write: Write, userId: string): Promise<void> {
  const taught = write.db.selectFrom('groups').select('id').where('teacherId', '=', userId);
  await write.db.deleteFrom('reports').where('groupId', 'in', taught).execute();
  await reports.updateAll(write, { authorId: userId }, { authorId: null });
  await reports.updateAll(write, { reporterId: userId }, { reporterId: null });
}
