import { firstCharacters } from '@textbook/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, Box, classes, Text, Touchable, useFormats } from '@/components/ui';
import { useAccount, useAccountState, useLocal } from '@/data';
import { Ago } from '@/features/conversation';
import { PersonHint, usePartner } from '@/features/people';
import { drafts, type ThreadSummary } from './state';

/** More than two lines can show. */
const PREVIEW_LENGTH = 160;

interface Props {
  summary: ThreadSummary;
  selected: boolean;
  onOpen: (threadId: string) => void;
}

export const ThreadCard = memo(function ThreadCard(props: Props): ReactNode {
  const { summary, selected, onOpen } = props;
  const { thread, last, unread } = summary;
  const { t } = useTranslation('messages');
  const formats = useFormats();
  const { userId, clock } = useAccount();
  const draft = useLocal(drafts, thread.id)?.trim();
  const stuck = useAccountState(({ outbox }) =>
    outbox.some(({ lane, state }) => lane === thread.id && state !== 'sending'),
  );

  const { name, hint, label } = usePartner(thread);
  const when = last ? formats.ago(last.createdAt, clock.now().getTime()) : '';
  const count = unread.length;

  function preview(): string {
    if (stuck) return t('notSent');
    if (draft && count === 0) return t('draft', { text: excerpt(draft) });
    const text = excerpt(last?.body ?? '');
    return last?.senderId === userId ? t('yours', { text }) : text;
  }

  const quiet = count > 0 ? 'default' : 'muted';
  return (
    <Touchable
      aria-label={[label, count > 0 && t('unread', { count }), preview(), when]
        .filter(Boolean)
        .join(', ')}
      aria-current={selected || undefined}
      onPress={() => onOpen(thread.id)}
      className={classes(
        'flex-row gap-3 rounded-2xl border-2 bg-card p-3.5',
        selected ? 'border-accent-ink' : 'border-transparent',
      )}
    >
      <Avatar name={name} size={46} />
      <Box className="flex-1 gap-0.5">
        <Box className="flex-row items-center gap-2">
          <Text weight="semibold" numberOfLines={1} className="flex-1">
            {name}
          </Text>
          <Text variant="caption" tone={count > 0 ? 'accent' : 'muted'} maxFontSizeMultiplier={1.3}>
            {last && <Ago when={last.createdAt} />}
          </Text>
        </Box>
        <PersonHint hint={hint} />
        <Box className="flex-row items-center gap-2">
          <Text
            variant="label"
            weight="regular"
            tone={stuck ? 'danger' : quiet}
            numberOfLines={2}
            className="flex-1"
          >
            {preview()}
          </Text>
          <Badge count={count} />
        </Box>
      </Box>
    </Touchable>
  );
});

const excerpt = (text: string): string =>
  firstCharacters(text, PREVIEW_LENGTH).replace(/\s+/g, ' ');
