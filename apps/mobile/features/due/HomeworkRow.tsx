import { useNavigation } from '@react-navigation/native';
import { headlineOf } from '@textbook/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, classes, Dot, Icon, Text, Touchable, useFormats, type Tone } from '@/components/ui';
import { useRecord } from '@/data';
import { useGroupMark } from '@/features/groups';
import { isOwed, type Homework } from './agenda';
import { describeDue } from './describeDue';
import { daysUntil, isPast } from './dueDates';
import { TickBox } from './TickBox';
import { useNow } from './useNow';
import { WhoIsDone } from './WhoIsDone';

function useDueState(homework: Homework, now: Date): { words: string; tone: Tone; done: boolean } {
  const { t } = useTranslation('due');
  const { id, dueAt } = homework.post;
  const done = useRecord('ticks', id) !== undefined && !homework.group.teaches;
  const words = describeDue(dueAt, now, t, useFormats());
  if (done || homework.group.archived || !isOwed(homework)) return { words, done, tone: 'muted' };
  if (isPast(dueAt, now)) return { words, done, tone: 'danger' };
  return { words, done, tone: daysUntil(dueAt, now) === 0 ? 'caution' : 'muted' };
}

/** In a list over several classes. */
export const HomeworkRow = memo(function HomeworkRow({
  homework,
  now,
}: {
  homework: Homework;
  now: Date;
}): ReactNode {
  const { navigate } = useNavigation();
  const { post, group } = homework;
  const { words, tone, done } = useDueState(homework, now);
  const { color } = useGroupMark(group.id);

  return (
    <Box className="flex-row items-center gap-1 pl-4 pr-2">
      <Touchable
        className="min-h-[60px] flex-1 justify-center gap-0.5 py-2"
        onPress={() => navigate('Post', { postId: post.id })}
      >
        <Text
          weight="medium"
          tone={done ? 'muted' : 'default'}
          numberOfLines={2}
          className={classes('text-left', done && 'line-through')}
        >
          {headlineOf(post)}
        </Text>
        <Box className="flex-row items-center gap-1.5">
          <Dot color={color} />
          <Text variant="caption" tone="muted" className="flex-1">
            {`${group.name} · `}
            <Text tone={tone}>{words}</Text>
          </Text>
        </Box>
      </Touchable>
      {group.teaches ? <WhoIsDone post={post} /> : <TickBox post={post} />}
    </Box>
  );
});

/** Inside its own post. */
export function DueTile(homework: Homework): ReactNode {
  const { post, group } = homework;
  const { words, tone, done } = useDueState(homework, useNow());
  const ink = tone === 'muted' ? 'default' : tone;
  return (
    <Box className="min-h-12 flex-row flex-wrap content-center items-center gap-x-2 rounded-xl bg-field pl-3 pr-1">
      <Icon name={tone === 'danger' ? 'alert-circle' : 'calendar'} size={20} tone={tone} />
      <Text variant="label" weight="semibold" tone={ink} className="grow basis-24 py-2">
        {words}
      </Text>
      {group.teaches
        ? post.scheduledFor === null && <WhoIsDone post={post} />
        : (done || !group.archived) && <TickBox worded post={post} />}
    </Box>
  );
}
