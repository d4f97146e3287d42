import type { Group } from '@textbook/contract';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/components/navigation';
import { Box, EmptyState, List, Screen, Segmented } from '@/components/ui';
import { useAccount, useAccountState } from '@/data';
import { selectQuestions } from '@/features/comments';
import { WithGroup } from '@/features/groups';
import { QuestionCard } from './QuestionCard';
import { QuestionPanes, useOpenQuestion } from './QuestionPanes';

const filters = ['all', 'open', 'answered'] as const;

export function WallQuestionsScreen({ route }: ScreenProps<'WallQuestions'>): ReactNode {
  return (
    <WithGroup groupId={route.params.groupId}>
      {(group) => <WallQuestions key={group.id} group={group} />}
    </WithGroup>
  );
}

/** One wall's questions by latest activity, whichever post they were asked under. */
function WallQuestions({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation('wall');
  const { catchUp } = useAccount();
  const { chosen, open } = useOpenQuestion();
  const all = useAccountState((state) => selectQuestions(state, group.id));
  const [filter, setFilter] = useState<(typeof filters)[number]>('all');
  const questions = useMemo(
    () =>
      all.filter(({ question, answer }) =>
        filter === 'open' ? question.questionState === 'open' : filter === 'all' || answer,
      ),
    [all, filter],
  );

  return (
    <QuestionPanes chosen={chosen} any={questions.length > 0}>
      <Screen scroll={false} title={t('questions.ofWall')} subline={group.name}>
        <List
          data={questions}
          keyExtractor={({ question }) => question.id}
          onRefresh={catchUp}
          ListHeaderComponent={
            <Box className="pb-3">
              <Segmented
                label={t('questions.order')}
                options={filters.map((value) => ({ value, label: t(`questions.filter.${value}`) }))}
                value={filter}
                onChange={setFilter}
              />
            </Box>
          }
          renderItem={({ item }) => (
            <QuestionCard
              {...{ group, ...item }}
              selected={item.question.id === chosen?.commentId}
              onPress={() => open(group, item.question)}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="help-circle-outline"
              title={t(`questions.noneOfWall.${filter}`)}
              message={group.archived || group.teaches ? undefined : t('questions.howToAsk')}
            />
          }
        />
      </Screen>
    </QuestionPanes>
  );
}
