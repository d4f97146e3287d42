import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row, RowGroup, TwoPane, useIsWide } from '@/components/ui';
import { useAccountState } from '@/data';
import { UnsentNotice } from '@/features/comments';
import { GroupList, useGroups, useTaughtGroups, WithGroup } from '@/features/groups';
import { selectWaiting, selectWaitingTotal } from './news';
import { selectQuestionsToAnswer } from './selectors';
import { Wall } from './Wall';

export const useGroupsBadge = (): number => useAccountState(selectWaitingTotal);

/** The user's groups, and on a wide screen the wall of one of them. */
export function GroupsTab({ notice }: { notice?: ReactNode }): ReactNode {
  const { t } = useTranslation('wall');
  const { navigate } = useNavigation();
  const wide = useIsWide();
  const groups = useGroups();
  const teaches = useTaughtGroups().length > 0;
  const waiting = useAccountState(selectWaiting);
  const questions = useAccountState(selectQuestionsToAnswer).length;
  const [chosenId, setChosenId] = useState<string>();
  const shown = wide
    ? (groups.find(({ id }) => id === chosenId) ?? groups.find(({ archived }) => !archived))
    : undefined;

  const list = (
    <GroupList
      waiting={waiting}
      selectedId={shown?.id}
      onOpen={wide ? setChosenId : (groupId) => navigate('Wall', { groupId })}
    >
      {notice}
      <UnsentNotice />
      {teaches && (
        <RowGroup>
          <Row icon="help" label={t('questions.title')} onPress={() => navigate('Questions')}>
            {questions > 0 ? <Badge count={questions} /> : undefined}
          </Row>
        </RowGroup>
      )}
    </GroupList>
  );
  if (!shown) return list;
  const wall = (
    <WithGroup groupId={shown.id} onBack={null}>
      {(group) => <Wall key={group.id} group={group} onBack={null} />}
    </WithGroup>
  );
  return <TwoPane list={list} detail={wall} />;
}
