import { planPaste } from '@textbook/gradebook';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '@/components/navigation';
import { Button, Notice, Row, RowGroup, Screen, Text, TextField, toast } from '@/components/ui';
import { gradeKey, useAccount, useRecordsByKey } from '@/data';
import { attempt, useRequest } from '@/features/errors';
import { readText } from '@/platform/clipboard';
import { forAssessment } from '../guards';
import { drafts, saveGrades } from '../saving';
import { useNotation, useRoster } from '../useGradebook';
import { useProblemText } from '../useProblemText';
import { pastedCells } from './useColumnPaste';

/** Far more than a column of any class. Past it, drawing the preview would freeze a phone. */
const MAX_LINES = 2000;
const MAX_CHARACTERS = 300_000;

export const PasteScreen = forAssessment(function Paste({ group, assessment }) {
  const { t } = useTranslation(['grades', 'common']);
  const account = useAccount();
  const goBack = useGoBack();
  const notation = useNotation();
  const problemText = useProblemText();
  const roster = useRoster(group.id);
  const grades = useRecordsByKey('grades', assessment.id);
  const [text, setText] = useState(account.local.get(pastedCells, assessment.id) ?? '');
  useEffect(
    () => void account.local.set(pastedCells, assessment.id, undefined),
    [account, assessment.id],
  );
  const { phase, run } = useRequest({ unsaved: text.trim() !== '' });
  const isTooLong =
    text.length > MAX_CHARACTERS || text.trimEnd().split(/\r\n?|\n/).length > MAX_LINES;
  const { matchedBy, placed, unplaced } = useMemo(
    () => planPaste(isTooLong ? '' : text, roster, assessment),
    [isTooLong, text, roster, assessment],
  );
  const scoreOf = (studentId: string): number | null => grades[studentId]?.score ?? null;

  async function readClipboard(): Promise<void> {
    const copied = await readText();
    if (copied.trim()) setText(copied);
    else toast.info(t('paste.emptyClipboard'));
  }

  async function apply(): Promise<void> {
    const edits = placed.map(({ entry, score }) => ({ studentId: entry.student.id, score }));
    const undoing = edits.map(({ studentId }) => ({ studentId, score: scoreOf(studentId) }));
    async function save(): Promise<void> {
      await saveGrades(account, assessment, edits);
      // A mistyped score would otherwise go on covering the pasted one.
      const covered = edits
        .map(({ studentId }) => gradeKey(assessment.id, studentId))
        .filter((key) => account.local.get(drafts, key));
      await Promise.all(covered.map((key) => account.local.set(drafts, key, undefined)));
    }
    function finish(): void {
      toast.success(t('paste.applied', { count: edits.length }), {
        label: t('common:undo'),
        onPress: () => attempt(saveGrades(account, assessment, undoing)),
      });
      goBack();
    }
    await attempt(run(save, finish));
  }

  return (
    <Screen
      title={t('paste.title')}
      subline={assessment.title}
      footer={
        <Button
          label={t('paste.apply', { count: placed.length })}
          disabled={placed.length === 0}
          busy={phase !== 'idle'}
          onPress={apply}
        />
      }
    >
      <TextField
        label={t('paste.label')}
        hint={t('paste.hint')}
        error={isTooLong ? t('paste.tooLong') : undefined}
        rows={4}
        value={text}
        onChange={setText}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        variant="secondary"
        icon="clipboard-outline"
        label={t('paste.fromClipboard')}
        onPress={readClipboard}
      />
      {unplaced.length > 0 && (
        <RowGroup title={t('paste.unplaced')}>
          {unplaced.map((row) => (
            <Row
              key={row.line}
              label={t('paste.row', row)}
              detail={problemText(row.problem, assessment.maxScore)}
              destructive={row.problem !== 'heading'}
            />
          ))}
        </RowGroup>
      )}
      {placed.length > 0 && matchedBy === 'order' && (
        <Notice tone="caution" message={t('paste.byOrder')} />
      )}
      {placed.length > 0 && (
        <RowGroup title={t('paste.placed')}>
          {placed.map(({ entry: { student, name }, score }) => {
            const before = scoreOf(student.id) ?? score;
            return (
              <Row
                key={student.id}
                label={name}
                detail={
                  before === score
                    ? undefined
                    : t('paste.replaces', { score: notation.score(before) })
                }
              >
                <Text weight="semibold" tone="accent">
                  {notation.score(score)}
                </Text>
              </Row>
            );
          })}
        </RowGroup>
      )}
    </Screen>
  );
});
