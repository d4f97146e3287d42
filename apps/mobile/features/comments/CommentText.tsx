import { useMemo, type ReactNode } from 'react';
import { foldedStart, FoldedText } from '@/features/conversation';

/** Any comment in prose shows whole. Only one of many lines is folded. */
const MAX_LINES = 14;

export function CommentText({ id, body }: { id: string; body: string }): ReactNode {
  const text = useMemo(() => closeBlankLines(body), [body]);
  const start = text.split('\n', MAX_LINES + 1).length > MAX_LINES ? foldedStart(text) : null;
  return <FoldedText id={id} text={text} start={start} />;
}

/** Whatever breaks a line counts as a line break, and at most one line in a row stays empty. */
const closeBlankLines = (body: string): string =>
  body.replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n').replace(/\n\s*\n/g, '\n\n');
