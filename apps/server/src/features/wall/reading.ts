import { readPage } from '../../db/paging';
import type { Handlers } from '../../http/handler';
import { pagedList } from '../../http/lists';
import { refuse } from '../../refusal';
import { mayBeNews } from '../../sync/collection';
import { memberOf, requireTeacher } from '../groups';
import { comments, posts, requireLive, withCount } from './collections';

const POSTS_PER_PAGE = 50;
const COMMENTS_PER_PAGE = 200;

export const listPosts: Handlers['listPosts'] = async ({ db, viewer, params, query }) => {
  const { since, cursor } = query;
  const access = await memberOf(db, viewer.id, params.id);
  const changed = mayBeNews(posts.storage, since, access.joinedStamp);
  const rows = db
    .selectFrom('posts')
    .selectAll()
    .where('groupId', '=', access.groupId)
    .where((eb) => (since ? eb('countStamp', '>', since).or(changed) : changed));
  return pagedList(viewer, { cursor, size: POSTS_PER_PAGE }, (range) =>
    readPage(rows, { table: 'posts', by: ['createdAt', 'id'], direction: 'desc' }, range, (row) => {
      const post = posts.view(access, row);
      return post && withCount(post, row);
    }),
  );
};

export const getPost: Handlers['getPost'] = async ({ db, viewer, params }) => {
  const { row, standing } = await posts.find(db, viewer.id, params.id);
  return withCount(posts.view(standing, requireLive(row)) ?? refuse('notFound'), row);
};

export const listComments: Handlers['listComments'] = async ({ db, viewer, params, query }) => {
  const { row: post, standing } = await posts.find(db, viewer.id, params.id);
  const rows = db
    .selectFrom('comments')
    .selectAll()
    .where('postId', '=', requireLive(post).id)
    .where(mayBeNews(comments.storage, query.since, standing.joinedStamp));
  return pagedList(viewer, { cursor: query.cursor, size: COMMENTS_PER_PAGE }, (range) =>
    readPage(rows, { table: 'comments', by: ['createdAt', 'id'] }, range, (row) =>
      comments.view(standing, row),
    ),
  );
};

export const getPostReaders: Handlers['getPostReaders'] = async ({ db, viewer, params }) => {
  const { row: post, standing } = await posts.find(db, viewer.id, params.id);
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
    .orderBy('firstJoinedStamp')
    .execute();
  const whoHas = (seen: boolean): string[] =>
    members.filter(({ deleted }) => (deleted === false) === seen).map(({ userId }) => userId);
  return { seen: whoHas(true), unseen: whoHas(false) };
};
