import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, List, Screen } from '@/components/ui';
import { useAccount, useAccountState, useRecordsByKey } from '@/data';
import { AfterFirstFetch } from '@/features/errors';
import { QuestionCard } from './QuestionCard';
import { QuestionPanes, useOpenQuestion } from './QuestionPanes';
import { selectQuestionsToAnswer } from './selectors';

/** A teacher's one list of open questions, across all their groups. */
export function QuestionsScreen(): ReactNode {
  const { t } = useTranslation('wall');
  const { catchUp } = useAccount();
  const groups = useRecordsByKey('groups');
  const questions = useAccountState(selectQuestionsToAnswer);
  const { chosen, open } = useOpenQuestion();

  return (
    <QuestionPanes chosen={chosen} any={questions.length > 0}>
      <Screen scroll={false} title={t('questions.title')} subline={t('questions.hint')}>
        <List
          data={questions}
          keyExtractor={({ id }) => id}
          onRefresh={catchUp}
          renderItem={({ item: question }) => {
            const group = groups[question.groupId];
            return group ? (
              <QuestionCard
                {...{ group, question }}
                selected={question.id === chosen?.commentId}
                onPress={() => open(group, question)}
              />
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
    </QuestionPanes>
  );
}
