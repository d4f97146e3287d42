import type { Comment, Group, Post } from '@textbook/contract';

/** A moment, so many minutes into a school day. */
export const at = (minutes: number) => new Date(Date.UTC(2027, 0, 6, 8, minutes)).toISOString();

const stored = { stamp: at(0), deleted: false, createdAt: at(0) };

export const aGroup = (fields: Partial<Group> = {}): Group => ({
  ...stored,
  id: 'group',
  teacherId: 'teacher',
  teacherName: 'Marta Rivera',
  teacherEmail: 'marta@school.test',
  name: 'Biology 2B',
  subject: 'Biology',
  term: 'Spring',
  archived: false,
  teaches: false,
  joinedAt: at(0),
  joinedStamp: at(0),
  muted: false,
  ...fields,
});

export const aPost = (fields: Partial<Post> = {}): Post => ({
  ...stored,
  id: 'post',
  batchId: 'batch',
  groupId: 'group',
  authorId: 'teacher',
  title: '',
  body: 'Welcome',
  dueAt: null,
  assessmentId: null,
  materialIds: [],
  quote: null,
  editedAt: null,
  scheduledFor: null,
  pinned: false,
  commentsClosed: false,
  automatic: false,
  ...fields,
});

export const aComment = (fields: Partial<Comment> = {}): Comment => ({
  ...stored,
  id: 'comment',
  postId: 'post',
  groupId: 'group',
  authorId: 'student',
  parentId: null,
  kind: 'comment',
  body: 'Thanks',
  quote: null,
  createdStamp: null,
  questionState: null,
  endorsed: false,
  ...fields,
});

export const aQuote = (text: string, materialId = 'book') => ({
  materialId,
  version: 1,
  page: 3,
  text,
  rects: [],
});
