import { missingFrom } from '@textbook/gradebook';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Routes } from '@/components/navigation';
import { Box, Button, EmptyState, Screen, SectionTitle, toast, useIsWide } from '@/components/ui';
import { useRecords } from '@/data';
import { useRequest } from '@/features/errors';
import { dayOf } from '@/locales/formats';
import { reportCrash } from '@/platform/crashReports';
import { forGroup } from '../guards';
import { useGradeTable } from '../useGradebook';
import { Caveats } from './Caveats';
import { extensionOf, initialChoices, isAllClasses, selectionOf } from './choices';
import { ChoicesForm } from './ChoicesForm';
import { handOver } from './handOver';
import { Preview } from './Preview';
import { useAllGroups, useClasses } from './useAllClasses';

export const ExportScreen = forGroup<Routes['GradeExport']>(function Export({ group, studentId }) {
  const { t, i18n } = useTranslation('grades');
  const wide = useIsWide();
  const [choices, setChoices] = useState(() => initialChoices(studentId));
  const [date] = useState(() => dayOf(new Date()));
  const request = useRequest({ stoppable: true });
  const hasAssessments = useRecords('assessments', group.id).length > 0;
  const table = useGradeTable(group, selectionOf(choices));
  const groups = useAllGroups(group.id);
  const allClasses = useClasses(isAllClasses(choices) ? groups : [], selectionOf(choices));
  const classes = isAllClasses(choices) ? allClasses : [{ group, table }];
  const { content, includeComments, includeNumbers, includeEmails, paper } = choices;
  const options = useMemo(
    () => ({
      content,
      includeComments,
      includeNumbers,
      includeEmails,
      paper,
      date,
      locale: i18n.language,
      labels: t('file', { returnObjects: true }),
    }),
    [content, includeComments, includeNumbers, includeEmails, paper, date, i18n.language, t],
  );
  const tables = classes.flatMap((each) =>
    each.table && !missingFrom(each.table) ? each.table : [],
  );
  const isReady = tables.length > 0 && classes.every((each) => each.table);
  const job = { table: tables[0] ?? table, choices, options };
  const extension = extensionOf(choices);
  const missing = missingFrom(job.table);
  const whyEmpty =
    missing === 'students' ? 'noStudents' : hasAssessments ? 'noneChosen' : 'noAssessments';

  async function run(): Promise<void> {
    await request
      .run(({ signal }) => handOver(job, tables, signal))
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
          label={t('export.action', { format: extension === 'pdf' ? 'PDF' : extension })}
          className={wide ? 'w-[380px]' : undefined}
          disabled={!isReady}
          busy={request.phase !== 'idle'}
          onPress={run}
        />
      }
    >
      <Caveats classes={classes} />
      <Box className={wide ? 'flex-row gap-8' : 'gap-4'}>
        <Box className={wide ? 'w-[380px]' : undefined}>
          <ChoicesForm
            groupId={group.id}
            classCount={groups.length}
            choices={choices}
            onChange={(change) => setChoices({ ...choices, ...change })}
          />
        </Box>
        <Box className={wide ? 'flex-1 gap-3' : 'gap-3'}>
          <SectionTitle title={t('export.preview')} />
          {missing ? nothing : <Preview {...job} />}
        </Box>
      </Box>
    </Screen>
  );
});
