import type { Comment, Group, Member } from '@textbook/contract';
import type { Discussion } from '@/features/comments';

interface Common {
  key: string;
  group: Group;
  /** When the latest of it happened. Empty if that is not known. */
  at: string;
  unread: boolean;
}

export interface CommentEntry extends Common {
  kind: 'answer' | 'reply' | 'alsoReplied' | 'question' | 'comments';
  /** Newest first. Only `comments` has several. */
  comments: [Comment, ...Comment[]];
  /** What it replies to. */
  root?: Comment;
}

export interface MemberEntry extends Common {
  /** With `asksToTeach`, a former teacher wants the group back, which stays new until answered. */
  kind: 'joined' | 'asksToTeach';
  members: Member[];
}

export type Entry = CommentEntry | MemberEntry;

const newestFirst = (a: Comment, b: Comment): number => (a.createdAt < b.createdAt ? 1 : -1);

/** Each question, and one entry for a post's other comments: the unread ones, or else the latest. */
function forTeacher({ comments, group, userId, unread, postId }: Discussion): CommentEntry[] {
  const unreadOnes = new Set(unread.filter(({ kind }) => kind === 'question'));
  const entries: CommentEntry[] = [];
  let latest: Comment | undefined;
  for (const comment of Object.values(comments)) {
    const { id: key, createdAt: at, kind, authorId } = comment;
    if (authorId === userId) continue;
    if (kind === 'question') {
      entries.push({ key, kind, group, at, unread: unreadOnes.has(comment), comments: [comment] });
    } else if (!latest || at > latest.createdAt) latest = comment;
  }
  const [newest, ...rest] = unread.filter(({ kind }) => kind === 'comment').sort(newestFirst);
  const shown = newest ?? latest;
  if (shown) {
    const common = { key: postId, group, at: shown.createdAt, unread: newest !== undefined };
    entries.push({ ...common, kind: 'comments', comments: [shown, ...rest] });
  }
  return entries;
}

/** Replies under the user's own comments, and those that follow a reply of theirs. */
function forMember({ comments, group, userId, unread }: Discussion): CommentEntry[] {
  const all = Object.values(comments);
  /** By top-level comment: when the user first wrote there. */
  const since = new Map<string, string>();
  for (const { id, parentId, authorId, createdAt } of all) {
    if (authorId !== userId) continue;
    const earlier = since.get(parentId ?? id);
    if (!earlier || createdAt < earlier) since.set(parentId ?? id, createdAt);
  }
  if (since.size === 0) return [];

  const unreadOnes = new Set(unread);
  return all.flatMap((comment): CommentEntry | [] => {
    const { id: key, parentId, authorId, createdAt: at, endorsed } = comment;
    const joined = since.get(parentId ?? '');
    if (!joined || at < joined || authorId === userId) return [];
    const root = comments[parentId ?? ''];
    const answers = root?.kind === 'question' && (endorsed || authorId === group.teacherId);
    const kind = root?.authorId !== userId ? 'alsoReplied' : answers ? 'answer' : 'reply';
    return { key, kind, group, at, unread: unreadOnes.has(comment), comments: [comment], root };
  });
}

const known = new WeakMap<Discussion, CommentEntry[]>();

/** What of a post's comments concerns the user. */
export function entriesOf(discussion: Discussion): CommentEntry[] {
  const entries =
    known.get(discussion) ?? (discussion.group.teaches ? forTeacher : forMember)(discussion);
  known.set(discussion, entries);
  return entries;
}

/** One entry for new members, or else for those of the last day that any joined. Latest first. */
export function joinEntryOf(group: Group, members: Member[], unseen: Member[]): MemberEntry | [] {
  const unread = unseen.length > 0;
  const at = (unread ? unseen : members)[0]?.joinedAt ?? '';
  const shown = unread
    ? unseen
    : members.filter((one) => one.joinedAt?.startsWith(at.slice(0, 10)));
  return at ? { key: group.id, kind: 'joined', group, at, unread, members: shown } : [];
}

export function requestEntriesOf(group: Group, members: Member[]): MemberEntry[] {
  return members
    .filter(({ asksToTeach }) => asksToTeach)
    .map((member) => ({
      key: `${group.id}/${member.userId}`,
      kind: 'asksToTeach',
      group,
      at: '',
      unread: true,
      members: [member],
    }));
}
