import { useNavigation } from '@react-navigation/native';
import type { Assessment } from '@textbook/contract';
import type { RosterEntry } from '@textbook/gradebook';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, showMenu } from '@/components/modals';
import { useGoBack } from '@/components/navigation';
import {
  Box,
  List,
  Screen,
  Segmented,
  Text,
  useFormats,
  useIsWide,
  type HeaderAction,
  type ListRef,
} from '@/components/ui';
import { useAccount } from '@/data';
import { attempt } from '@/features/errors';
import { ArchivedNotice } from '../ArchivedNotice';
import { forAssessment } from '../guards';
import { useColumnPaste } from '../import/pastedCells';
import { UndoImport } from '../import/UndoImport';
import { NoStudents } from '../NoStudents';
import { useNotation, useRoster } from '../useGradebook';
import { ClassFigures } from './ClassFigures';
import { CommentDialog } from './CommentDialog';
import { ScoreRow } from './ScoreRow';
import { useFocusChain } from './useFocusChain';

function useActions({ id: assessmentId, groupId, title }: Assessment): HeaderAction[] {
  const { t } = useTranslation(['grades', 'sheets', 'term', 'common']);
  const navigation = useNavigation();
  const goBack = useGoBack();
  const account = useAccount();

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('assessment.deleteTitle', { title }),
      message: t('assessment.deleteMessage'),
      confirmLabel: t('common:delete'),
      icon: 'trash',
      destructive: true,
    });
    if (
      agreed &&
      (await attempt(account.call('deleteAssessment', { params: { id: assessmentId } })))
    )
      goBack();
  }

  const params = { groupId, assessmentId };
  const openMenu = (): void =>
    showMenu({
      title,
      actions: [
        {
          icon: 'clipboard-outline',
          label: t('sheets:title'),
          onPress: () => navigation.navigate('ImportScores', params),
        },
        {
          icon: 'send-outline',
          label: t('term:send.title'),
          onPress: () => navigation.navigate('SendMarks', params),
        },
        {
          icon: 'create-outline',
          label: t('assessment.edit'),
          onPress: () => navigation.navigate('AssessmentForm', params),
        },
        {
          icon: 'trash-outline',
          label: t('assessment.delete'),
          destructive: true,
          onPress: remove,
        },
      ],
    });
  return [{ icon: 'ellipsis-horizontal', label: t('common:more'), onPress: openMenu }];
}

export const ScoresScreen = forAssessment(function Scores({ group, assessment }) {
  const { t } = useTranslation(['grades', 'term']);
  const formats = useFormats();
  const { codes } = useNotation();
  // A phone's number pad has no letters to type the codes with.
  const hint = useIsWide() ? t('term:mark.key', codes) : t('term:mark.hint');
  const account = useAccount();
  const roster = useRoster(group.id);
  const list = useRef<ListRef<RosterEntry>>(null);
  const chain = useFocusChain(roster, list);
  const actions = useActions(assessment);
  const [view, setView] = useState<'table' | 'analytics'>('table');
  const [commented, setCommented] = useState<RosterEntry>();
  useColumnPaste(assessment, !group.archived && !commented);
  const { title, kind, date, maxScore } = assessment;

  const header = (
    <Box className="gap-3 pb-3">
      <ArchivedNotice group={group} />
      <UndoImport groupId={group.id} />
      <Segmented
        label={t('view')}
        hideLabel
        options={(['table', 'analytics'] as const).map((value) => ({
          value,
          label: t(`scores.${value}`),
        }))}
        value={view}
        onChange={setView}
      />
      <ClassFigures assessment={assessment} roster={roster} inFull={view === 'analytics'} />
      {view === 'table' && !group.archived && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Box>
  );
  return (
    <Screen
      title={title}
      subline={[
        t('outOf', { max: formats.number(maxScore) }),
        t(`kind.${kind}`),
        formats.date(date),
      ].join(' · ')}
      actions={group.archived ? [] : actions}
      scroll={false}
    >
      <List
        ref={list}
        data={view === 'analytics' ? [] : roster}
        gap={6}
        keyExtractor={({ student }) => student.id}
        renderItem={({ item, index }) => (
          <ScoreRow
            key={item.student.id}
            assessment={assessment}
            entry={item}
            isLast={index === roster.length - 1}
            readOnly={group.archived}
            chain={chain}
            onComment={setCommented}
          />
        )}
        ListHeaderComponent={roster.length > 0 ? header : <NoStudents group={group} />}
        onRefresh={() => attempt(account.catchUp())}
      />
      {commented && (
        <CommentDialog
          assessment={assessment}
          entry={commented}
          onClose={() => setCommented(undefined)}
        />
      )}
    </Screen>
  );
});
