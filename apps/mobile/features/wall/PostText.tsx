import type { Post } from '@textbook/contract';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text, Touchable } from '@/components/ui';
import { defineLocal, useAccount, useLocal } from '@/data';
import { foldedStart, LinkedText } from '@/features/conversation';

/** Kept outside the rows, which a list recycles. */
const unfolded = defineLocal<true>('unfoldedPosts', { volatile: true });

/** In a feed, where `onOpen` is given, a long text is folded. */
export function PostText({ post, onOpen }: { post: Post; onOpen?: () => void }): ReactNode {
  const { t } = useTranslation('wall');
  const { local } = useAccount();
  const { id, body, materialIds } = post;
  const start = useMemo(() => foldedStart(body), [body]);
  const whole = useLocal(unfolded, id) ?? false;

  if (post.automatic) {
    const key = materialIds.length > 0 ? 'sharedMaterial' : 'withdrawnMaterial';
    return <Text tone="muted">{t(`post.${key}`, { title: body })}</Text>;
  }
  if (!onOpen) return <LinkedText selectable text={body} />;
  return (
    <View>
      {/* Only a larger target: the comments button below opens the post for a screen reader. */}
      <Touchable role={undefined} accessible={false} tabIndex={-1} onPress={onOpen}>
        <LinkedText text={start === null || whole ? body : `${start} …`} />
      </Touchable>
      {start !== null && (
        <Button
          compact
          variant="plain"
          label={t(whole ? 'post.less' : 'post.more')}
          className="-mb-3 -ml-3.5 -mt-1 self-start"
          onPress={() => local.set(unfolded, id, whole ? undefined : true)}
        />
      )}
    </View>
  );
}
