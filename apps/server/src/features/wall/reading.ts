import type { Comment, Post } from '@textbook/contract';
import type { SelectQueryBuilder } from 'kysely';
import { changedSince, readPage, type Page, type Range } from '../../db/paging';
import type { Db, Row, Tables } from '../../db/schema';
import type { Handlers } from '../../http/handler';
import { pagedList } from '../../http/lists';
import { memberOf, type Place } from '../groups';
import { findPost, requireLive, requireTeacher } from './access';
import { toComment, toCountedPost, toPost } from './records';

const POSTS_PER_PAGE = 50;

function wallOf(db: Db, place: Place): SelectQueryBuilder<Tables, 'posts', Row<'posts'>> {
  const posts = db.selectFrom('posts').selectAll().where('groupId', '=', place.id);
  return place.teaches ? posts : posts.where('scheduledFor', 'is', null);
}

export const listPosts: Handlers['listPosts'] = async ({ db, viewer, params, query }) => {
  const { since, cursor } = query;
  const place = await memberOf(db, viewer.id, params.id);
  const changed = changedSince('posts', since, place.joinedAt);
  const posts = wallOf(db, place).where((eb) =>
    since ? eb('countStamp', '>', since).or(changed) : changed,
  );
  return pagedList(viewer, { cursor, size: POSTS_PER_PAGE }, (range) =>
    readPage(
      posts,
      { table: 'posts', by: ['createdAt', 'id'], direction: 'desc' },
      range,
      toCountedPost,
    ),
  );
};

export const listComments: Handlers['listComments'] = async ({ db, viewer, params, query }) => {
  const { post, standing } = await findPost(db, viewer.id, params.id);
  const comments = db
    .selectFrom('comments')
    .selectAll()
    .where('postId', '=', requireLive(post).id)
    .where(changedSince('comments', query.since, standing.joinedAt));
  return pagedList(viewer, query, (range) =>
    readPage(comments, { table: 'comments', by: ['createdAt', 'id'] }, range, toComment),
  );
};

export const getPostReaders: Handlers['getPostReaders'] = async ({ db, viewer, params }) => {
  const { post, standing } = await findPost(db, viewer.id, params.id);
  requireTeacher(standing);
  const members = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .leftJoin('personalRecords as view', (view) =>
      view
        .onRef('view.userId', '=', 'memberships.userId')
        .on('view.collection', '=', 'postViews')
        .on('view.id', '=', requireLive(post).id),
    )
    .select(['memberships.userId', 'view.deleted'])
    .where('groupId', '=', post.groupId)
    .where('active', '=', true)
    .where('teaches', '=', false)
    .where('email', 'is not', null)
    .orderBy('firstJoinedAt')
    .execute();
  const whoHas = (seen: boolean): string[] =>
    members.filter(({ deleted }) => (deleted === false) === seen).map(({ userId }) => userId);
  return { seen: whoHas(true), unseen: whoHas(false) };
};

export function readPostChanges(
  db: Db,
  place: Place,
  since: string | undefined,
  range: Range,
): Promise<Page<Post>> {
  const posts = wallOf(db, place).where(changedSince('posts', since, place.joinedAt));
  return readPage(posts, { table: 'posts', by: ['stamp', 'id'] }, range, toPost);
}

export function readCommentChanges(
  db: Db,
  place: Place,
  since: string | undefined,
  range: Range,
): Promise<Page<Comment>> {
  const comments = db
    .selectFrom('comments')
    .innerJoin('posts', 'posts.id', 'comments.postId')
    .selectAll('comments')
    .where('comments.groupId', '=', place.id)
    .where('posts.deleted', '=', false)
    .where(changedSince('comments', since, place.joinedAt));
  return readPage(comments, { table: 'comments', by: ['stamp', 'id'] }, range, toComment);
}
