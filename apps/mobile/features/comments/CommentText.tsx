import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { defineLocal, useAccount, useLocal } from '@/data';
import { foldedStart, LinkedText } from '@/features/conversation';

/** Any comment in prose shows whole. Only one of many lines is folded. */
const MAX_LINES = 14;

/** Kept outside the rows, which a list recycles. */
const unfolded = defineLocal<true>('unfoldedComments', { volatile: true });

export function CommentText({ id, body }: { id: string; body: string }): ReactNode {
  const text = useMemo(() => closeBlankLines(body), [body]);
  const start = text.split('\n', MAX_LINES + 1).length > MAX_LINES ? foldedStart(text) : null;
  return start === null ? <LinkedText text={text} /> : <Folded {...{ id, text, start }} />;
}

/** Whatever breaks a line counts as a line break, and at most one line in a row stays empty. */
const closeBlankLines = (body: string): string =>
  body.replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n').replace(/\n\s*\n/g, '\n\n');

function Folded({ id, text, start }: Record<'id' | 'text' | 'start', string>): ReactNode {
  const { t } = useTranslation('wall');
  const { local } = useAccount();
  const whole = useLocal(unfolded, id) ?? false;
  return (
    <>
      <LinkedText text={whole ? text : `${start} …`} />
      <Button
        compact
        variant="plain"
        label={t(whole ? 'post.less' : 'post.more')}
        className="-my-2 -ml-3.5 self-start"
        onPress={() => local.set(unfolded, id, whole ? undefined : true)}
      />
    </>
  );
}
