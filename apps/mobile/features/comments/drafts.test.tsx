import { act, waitFor } from '@testing-library/react-native';
import { openAppDevice } from '@/data';
import { openApp, school } from '@/testing';
import { commentDrafts, emptyDraft, replyTargets, writeAt } from './drafts';

test.each(['before', 'after'])(
  'a reply is kept when its comment is deleted %s the box points elsewhere',
  async (when) => {
    const [teacher, student] = [await school.teacher(), await school.student()];
    const post = await teacher.post(await school.group(teacher, [student]), 'Read chapter 3');
    const [doomed, other] = [
      await teacher.comment(post, 'One'),
      await teacher.comment(post, 'Two'),
    ];
    await openApp(student);
    const account = (await openAppDevice()).store.getState().account!;
    const { local } = account;
    const pointAt = ({ id }) => writeAt(account, { postId: post.id, parentId: id });

    await act(async () => {
      await account.catchUp();
      await local.set(commentDrafts, post.id, { ...emptyDraft, kind: 'question', body: 'Why?' });
      await pointAt(doomed);
      await local.set(commentDrafts, doomed.id, { ...emptyDraft, body: 'Page 12' });
      if (when === 'after') await pointAt(other);
    });
    await act(async () => {
      await teacher.call('deleteComment', { params: { id: doomed.id } });
      await account.catchUp();
      if (when === 'before') await pointAt(other);
    });

    const kept = { kind: 'question', body: 'Page 12\nWhy?', quote: null };
    await waitFor(() => expect(local.all(commentDrafts)).toEqual({ [post.id]: kept }));
    expect(local.get(replyTargets, post.id)).toBe(other.id);
  },
);
