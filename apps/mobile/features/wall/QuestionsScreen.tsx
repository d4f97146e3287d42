import { useNavigation } from '@react-navigation/native';
import type { Comment, Group } from '@textbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  classes,
  EmptyState,
  List,
  Screen,
  Text,
  Touchable,
  TwoPane,
  useIsWide,
} from '@/components/ui';
import { useAccount, useAccountState, useRecordsByKey } from '@/data';
import { writeAt } from '@/features/comments';
import { Ago } from '@/features/conversation';
import { AfterFirstFetch, attempt } from '@/features/errors';
import { PersonHint, usePersonIn } from '@/features/people';
import { OpenedPost } from './PostScreen';
import { selectQuestionsToAnswer } from './selectors';

/** A teacher's one list of open questions, across all their groups. */
export function QuestionsScreen(): ReactNode {
  const { t } = useTranslation('wall');
  const account = useAccount();
  const { navigate } = useNavigation();
  const wide = useIsWide();
  const groups = useRecordsByKey('groups');
  const questions = useAccountState(selectQuestionsToAnswer);
  // An answered question leaves the list, but stays in the pane until another is chosen.
  const [chosen, setChosen] = useState<{ postId: string; commentId: string }>();

  function open({ id: commentId, postId }: Comment): void {
    void attempt(writeAt(account, { postId, parentId: commentId }));
    if (wide) setChosen({ postId, commentId });
    else navigate('Post', { postId, commentId });
  }

  const list = (
    <Screen scroll={false} title={t('questions.title')} subline={t('questions.hint')}>
      <List
        data={questions}
        keyExtractor={({ id }) => id}
        onRefresh={account.catchUp}
        renderItem={({ item }) => {
          const group = groups[item.groupId];
          const selected = wide && item.id === chosen?.commentId;
          return group ? (
            <QuestionCard {...{ group, selected }} question={item} onPress={() => open(item)} />
          ) : null;
        }}
        ListEmptyComponent={
          <AfterFirstFetch>
            <EmptyState
              icon="checkmark-done"
              tone="success"
              title={t('questions.none')}
              message={t('questions.noneMessage')}
            />
          </AfterFirstFetch>
        }
      />
    </Screen>
  );
  const detail = chosen ? (
    <OpenedPost inPane key={chosen.commentId} {...chosen} />
  ) : (
    <View className="flex-1 items-center justify-center bg-page">
      {questions.length > 0 && <Text tone="muted">{t('questions.choose')}</Text>}
    </View>
  );
  return <TwoPane list={list} detail={detail} listWidth={440} />;
}

interface CardProps {
  group: Group;
  question: Comment;
  selected: boolean;
  onPress: () => void;
}

function QuestionCard({ group, question, selected, onPress }: CardProps): ReactNode {
  const { name, hint } = usePersonIn(group)(question.authorId);
  return (
    <Touchable
      className={classes(
        'gap-2.5 rounded-2xl border-2 bg-card p-3.5',
        selected ? 'border-accent-ink' : 'border-transparent',
      )}
      onPress={onPress}
    >
      <View className="flex-row items-center gap-2.5">
        <Avatar name={name} size={34} />
        <View className="flex-1">
          <Text variant="label" weight="semibold" className="text-left">
            {name}
          </Text>
          <PersonHint hint={hint} />
          <Text variant="caption" tone="muted">
            <Text tone="accent">{group.name}</Text> · <Ago when={question.createdAt} />
          </Text>
        </View>
      </View>
      <Text numberOfLines={4}>{question.body}</Text>
      {question.quote?.text ? (
        <Text variant="quote" tone="muted" numberOfLines={1}>
          {`“${question.quote.text}”`}
        </Text>
      ) : null}
    </Touchable>
  );
}
