import { useNavigation } from '@react-navigation/native';
import type { Post } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, ChipRow, classes, Icon, Text, Touchable } from '@/components/ui';

/** Pinned posts, side by side above the feed. Each also keeps its place in it. */
export function PinnedStrip({ posts }: { posts: Post[] }): ReactNode {
  const { t } = useTranslation('wall');
  const navigation = useNavigation();
  if (posts.length === 0) return null;

  const tiles = posts.map(({ id, title, body }) => (
    <Touchable
      key={id}
      className={classes('gap-1 rounded-2xl bg-accent/15 p-3.5', posts.length > 1 && 'w-[250px]')}
      onPress={() => navigation.navigate('Post', { postId: id })}
    >
      <Box className="flex-row items-center gap-1">
        <Icon name="pin" size={14} tone="accent" />
        <Text variant="overline" tone="accent">
          {t('pinned')}
        </Text>
      </Box>
      <Text variant="label" weight="regular" numberOfLines={2}>
        {title || body.replace(/\s+/g, ' ')}
      </Text>
    </Touchable>
  ));
  return (
    <Box role="group" aria-label={t('pinnedPosts')}>
      {posts.length > 1 ? <ChipRow>{tiles}</ChipRow> : tiles}
    </Box>
  );
}
