import { buildTable, exportOffice, type GradeTable } from '@textbook/gradebook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/modals';
import {
  Box,
  Button,
  Card,
  EmptyState,
  List,
  Notice,
  Screen,
  Text,
  toast,
  useFormats,
} from '@/components/ui';
import {
  lostMarks,
  putMarksBack,
  selectLostSheets,
  selectPutBackObstacle,
  useAccount,
  useAccountState,
  type MarkSheet,
} from '@/data';
import { attempt, toastError, useRequest } from '@/features/errors';
import { dayOf } from '@/locales/formats';
import { newId } from '@/platform/ids';
import { shareFile } from '@/platform/share';
import { useNotation } from '../useGradebook';

/** One sheet as a gradebook of its own, for a file. */
function tableOf({ assessment, marks }: MarkSheet, name: string, locale: string): GradeTable {
  const students = marks.map((mark) => ({ ...mark.student, id: mark.studentId }));
  const group = { name, subject: '', term: '' };
  return buildTable(
    { group, students, assessments: [assessment], grades: marks },
    { locale, order: 'first' },
  );
}

/** Marks that the server no longer has, by assessment. */
export function LostMarksScreen(): ReactNode {
  const { t } = useTranslation('grades');
  const sheets = useAccountState(selectLostSheets);
  return (
    <Screen title={t('lost.title')} scroll={false}>
      <List
        data={sheets}
        keyExtractor={({ assessment }) => assessment.id}
        renderItem={({ item }) => <SheetCard key={item.assessment.id} sheet={item} />}
        ListHeaderComponent={
          sheets.length > 0 ? (
            <Text tone="muted" className="pb-3">
              {t('lost.explanation')}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t('lost.none')}
            message={t('lost.noneMessage')}
          />
        }
      />
    </Screen>
  );
}

function SheetCard({ sheet }: { sheet: MarkSheet }): ReactNode {
  const { t, i18n } = useTranslation(['grades', 'common']);
  const account = useAccount();
  const formats = useFormats();
  const notation = useNotation();
  const { phase, run } = useRequest();
  const obstacle = useAccountState((state) => selectPutBackObstacle(state, sheet));
  const { assessment, groupName } = sheet;
  const locale = i18n.language;
  const table = tableOf(sheet, t('lost.fileName', { name: groupName }), locale);

  async function restore(): Promise<void> {
    await putMarksBack(account, assessment.id, newId);
    toast.success(t('lost.putBackDone', { title: assessment.title }));
  }

  async function share(): Promise<void> {
    const labels = t('file', { returnObjects: true });
    const choices = { content: 'table', includeComments: true, paper: 'a4' } as const;
    const options = { ...choices, date: dayOf(new Date()), locale, labels };
    await shareFile(await exportOffice(table, 'xlsx', options));
  }

  async function discard(): Promise<void> {
    const agreed = await confirm({
      title: t('lost.discardTitle'),
      message: t('lost.discardMessage'),
      confirmLabel: t('common:discard.confirm'),
      destructive: true,
    });
    if (agreed) await attempt(account.local.set(lostMarks, assessment.id, undefined));
  }

  return (
    <Card>
      <Box>
        <Text variant="heading">{assessment.title}</Text>
        <Text variant="caption" tone="muted">
          {[
            groupName,
            formats.date(assessment.date),
            t('outOf', { max: formats.number(assessment.maxScore) }),
          ].join(' · ')}
        </Text>
      </Box>
      {table.rows.map(({ student, name, grades: [grade] }) => (
        <Box key={student.id} className="flex-row gap-3">
          <Box className="flex-1">
            <Text>{name || t('formerStudent')}</Text>
            {grade?.comment ? (
              <Text variant="caption" tone="muted">
                {grade.comment}
              </Text>
            ) : null}
          </Box>
          <Text weight="semibold">{notation.mark(grade) || t('notMarked')}</Text>
        </Box>
      ))}
      <Notice tone="muted" message={obstacle && t(`lost.${obstacle}`)} />
      <Box className="flex-row flex-wrap gap-2">
        {!obstacle && (
          <Button
            compact
            label={t('lost.putBack')}
            busy={phase !== 'idle'}
            onPress={() => run(restore).catch(toastError)}
          />
        )}
        <Button
          compact
          variant="secondary"
          label={t('export.title')}
          onPress={() => attempt(share())}
        />
        <Button
          compact
          variant="plain"
          tone="muted"
          label={t('common:discard.confirm')}
          onPress={discard}
        />
      </Box>
    </Card>
  );
}
