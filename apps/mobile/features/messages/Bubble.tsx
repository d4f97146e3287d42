import type { Message } from '@textbook/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, classes, Tag, Text, useFormats } from '@/components/ui';
import { useAccount, useDelivery } from '@/data';
import { DeliveryLine, LinkedText } from '@/features/conversation';
import { toastError } from '@/features/errors';
import { dayOf, toDate } from '@/locales/formats';
import { drafts } from './state';

/** One person's messages this close together share a time. */
const RUN_MS = 5 * 60_000;

const dayOfMessage = ({ createdAt }: Message): string => dayOf(toDate(createdAt));

function inOneRun(a: Message, b: Message): boolean {
  const apart = Date.parse(b.createdAt) - Date.parse(a.createdAt);
  return a.senderId === b.senderId && apart < RUN_MS && dayOfMessage(a) === dayOfMessage(b);
}

interface Props {
  message: Message;
  previous?: Message;
  next?: Message;
  /** Above 0 on the first of that many unread messages. */
  unreadFromHere: number;
  partnerName: string;
  canWrite: boolean;
}

export const Bubble = memo(function Bubble(props: Props): ReactNode {
  const { message, previous, next, unreadFromHere, partnerName, canWrite } = props;
  const { t } = useTranslation('messages');
  const formats = useFormats();
  const { userId, local } = useAccount();
  const delivery = useDelivery(message.id);
  const mine = message.senderId === userId;
  const day = dayOfMessage(message);
  const endsRun = !next || !inOneRun(message, next);
  const time = formats.time(message.createdAt);

  function rewrite(): void {
    const typed = local.get(drafts, message.threadId) ?? '';
    local.set(drafts, message.threadId, `${message.body}\n${typed}`.trim()).catch(toastError);
  }

  return (
    <Box className={classes('gap-1', mine ? 'items-end' : 'items-start', endsRun && 'pb-2')}>
      {(!previous || dayOfMessage(previous) !== day) && <DayLine day={day} />}
      {unreadFromHere > 0 && (
        <Box className="flex-row self-center pb-2 pt-1">
          <Tag label={t('unread', { count: unreadFromHere })} />
        </Box>
      )}
      <Box
        className={classes(
          'max-w-[85%] rounded-[18px] px-3.5 py-2',
          mine ? 'bg-accent' : 'bg-card',
          endsRun && (mine ? 'rounded-br-md' : 'rounded-bl-md'),
        )}
      >
        <Text className="absolute size-px overflow-hidden" selectable={false}>
          {mine ? t('you') : partnerName}
        </Text>
        <LinkedText selectable text={message.body} tone={mine ? 'onAccent' : undefined} />
      </Box>
      {delivery ? (
        <DeliveryLine delivery={delivery} onEdit={canWrite ? rewrite : undefined} />
      ) : (
        endsRun && (
          <Text variant="caption" tone="muted" className="px-1">
            {time}
          </Text>
        )
      )}
    </Box>
  );
});

function DayLine({ day }: { day: string }): ReactNode {
  const { t } = useTranslation('messages');
  const formats = useFormats();
  const date = useAccount().clock.now();
  const today = dayOf(date);
  const yesterday = dayOf(new Date(date.getFullYear(), date.getMonth(), date.getDate() - 1));
  const names = { [today]: t('today'), [yesterday]: t('yesterday') };
  return (
    <Text variant="overline" tone="muted" className="self-center py-3">
      {names[day] ?? formats.date(day)}
    </Text>
  );
}
