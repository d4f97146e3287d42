import {
  exportOffice,
  exportPrint,
  missingFrom,
  type ExportOptions,
  type GradeTable,
} from '@textbook/gradebook';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Routes } from '@/components/navigation';
import {
  Button,
  EmptyState,
  Notice,
  Screen,
  SectionTitle,
  toast,
  useFormats,
  useIsWide,
} from '@/components/ui';
import { useAccountState, useRecords, useSync } from '@/data';
import { useRequest } from '@/features/errors';
import { dayOf } from '@/locales/formats';
import { reportCrash } from '@/platform/crashReports';
import { sharePdf } from '@/platform/print';
import { shareFile } from '@/platform/share';
import { forGroup } from '../guards';
import { countUnsaved } from '../saving';
import { useGradeTable } from '../useGradebook';
import { initialChoices, selectionOf, type Choices } from './choices';
import { ChoicesForm } from './ChoicesForm';
import { Preview } from './Preview';

async function handOver(
  table: GradeTable,
  format: Choices['format'],
  options: ExportOptions,
  signal: AbortSignal,
): Promise<void> {
  // Writing does not yield, so the button's spinner is painted first.
  await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  if (signal.aborted) return;
  if (format === 'pdf') return sharePdf(exportPrint(table, options));
  const file = await exportOffice(table, format, options);
  if (!signal.aborted) await shareFile(file);
}

/** Says where the file could differ from what the teacher expects. */
function Caveats({ table }: { table: GradeTable }): ReactNode {
  const { t } = useTranslation('grades');
  const formats = useFormats();
  const { status, syncedAt } = useSync();
  const count = useAccountState((state) =>
    table.columns.reduce((sum, { assessment }) => sum + countUnsaved(state, assessment), 0),
  );
  const isCached = status === 'offline' || status === 'unreachable';
  return (
    <>
      {isCached && syncedAt && (
        <Notice
          icon="time-outline"
          message={t('export.cached', { when: formats.dateTime(syncedAt) })}
        />
      )}
      {count > 0 && (
        <Notice tone="warning" title={t('unsaved', { count })} message={t('export.unsaved')} />
      )}
    </>
  );
}

export const ExportScreen = forGroup<Routes['GradeExport']>(function Export({ group, studentId }) {
  const { t, i18n } = useTranslation('grades');
  const wide = useIsWide();
  const [choices, setChoices] = useState(() => initialChoices(studentId));
  const [date] = useState(() => dayOf(new Date()));
  const request = useRequest({ stoppable: true });
  const hasAssessments = useRecords('assessments', group.id).length > 0;
  const table = useGradeTable(group, selectionOf(choices));
  const { format, content, includeComments, paper } = choices;
  const options = useMemo(
    () => ({
      content,
      includeComments,
      paper,
      date,
      locale: i18n.language,
      labels: t('file', { returnObjects: true }),
    }),
    [content, includeComments, paper, date, i18n.language, t],
  );
  const missing = missingFrom(table);
  const whyEmpty =
    missing === 'students' ? 'noStudents' : hasAssessments ? 'noneChosen' : 'noAssessments';

  async function run(): Promise<void> {
    await request
      .run(({ signal }) => handOver(table, format, options, signal))
      .catch((error: unknown) => {
        reportCrash(error);
        toast.error(t('export.failed'));
      });
  }

  const nothing = (
    <EmptyState
      icon="document-outline"
      title={t('export.nothing')}
      message={t(`export.${whyEmpty}`)}
    />
  );
  if (!hasAssessments)
    return (
      <Screen title={t('export.title')} subline={group.name}>
        {nothing}
      </Screen>
    );
  return (
    <Screen
      title={t('export.title')}
      subline={group.name}
      width={wide ? 'wide' : 'reading'}
      footer={
        <Button
          icon="share-outline"
          label={t('export.action', { format: format === 'pdf' ? 'PDF' : format })}
          className={wide ? 'w-[380px]' : undefined}
          disabled={missing !== null}
          busy={request.phase !== 'idle'}
          onPress={run}
        />
      }
    >
      <Caveats table={table} />
      <View className={wide ? 'flex-row gap-8' : 'gap-4'}>
        <View className={wide ? 'w-[380px]' : undefined}>
          <ChoicesForm
            groupId={group.id}
            choices={choices}
            onChange={(change) => setChoices({ ...choices, ...change })}
          />
        </View>
        <View className={wide ? 'flex-1 gap-3' : 'gap-3'}>
          <SectionTitle title={t('export.preview')} />
          {missing ? nothing : <Preview table={table} format={format} options={options} />}
        </View>
      </View>
    </Screen>
  );
});
