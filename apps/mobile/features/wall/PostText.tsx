import type { Post } from '@textbook/contract';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Text } from '@/components/ui';
import { foldedStart, FoldedText, LinkedText } from '@/features/conversation';

/** In a feed, where `onOpen` is given, a long text is folded. */
export function PostText({ post, onOpen }: { post: Post; onOpen?: () => void }): ReactNode {
  const { t } = useTranslation('wall');
  const { id, body, materialIds } = post;
  const start = useMemo(() => foldedStart(body), [body]);

  if (post.automatic) {
    const key = materialIds.length > 0 ? 'sharedMaterial' : 'withdrawnMaterial';
    return <Text tone="muted">{t(`post.${key}`, { title: body })}</Text>;
  }
  if (!onOpen) return <LinkedText selectable text={body} />;
  return (
    <Box>
      <FoldedText id={id} text={body} start={start} onPress={onOpen} />
    </Box>
  );
}
