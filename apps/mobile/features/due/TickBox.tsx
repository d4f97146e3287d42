import { headlineOf, type Post } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Text, Touchable } from '@/components/ui';
import { useAccount, useRecord } from '@/data';
import { attempt } from '@/features/errors';

/** A member's own tick. It shows at once, and reaches the teacher when there is a connection. */
export function TickBox({ post, worded }: { post: Post; worded?: boolean }): ReactNode {
  const { t } = useTranslation('due');
  const account = useAccount();
  const tick = useRecord('ticks', post.id);
  const toggle = (): Promise<unknown> =>
    attempt(tick ? account.remove('ticks', tick) : account.save('ticks', { id: post.id }));

  return (
    <Touchable
      role="checkbox"
      aria-checked={tick !== undefined}
      aria-label={t('tick', { title: headlineOf(post) })}
      className="min-h-11 min-w-11 flex-row items-center justify-center gap-2 rounded-xl px-2"
      onPress={toggle}
    >
      {worded && (
        <Text variant="label" weight="semibold" tone={tick ? 'success' : 'accent'}>
          {t(tick ? 'done' : 'markDone')}
        </Text>
      )}
      <Icon
        name={tick ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        tone={tick ? 'success' : worded ? 'accent' : 'muted'}
      />
    </Touchable>
  );
}
