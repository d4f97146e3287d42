import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Routes } from '@/components/navigation';
import {
  Box,
  Button,
  Column,
  Screen,
  Segmented,
  useIsWide,
  type HeaderAction,
} from '@/components/ui';
import { useAccount } from '@/data';
import { attempt } from '@/features/errors';
import { ArchivedNotice } from '../ArchivedNotice';
import { forGroup } from '../guards';
import { UndoImport } from '../import/UndoImport';
import { LostMarksNotice } from '../lost/LostMarksNotice';
import { ClassTable } from '../table/ClassTable';
import { useGradeTable } from '../useGradebook';
import { AssessmentList } from './AssessmentList';
import { StudentList } from './StudentList';

/** The screen renders again whenever another opens over it, which leaves these as they are. */
const views = {
  assessments: memo(AssessmentList),
  students: memo(StudentList),
  overview: memo(ClassTable),
};
const viewNames = Object.keys(views) as (keyof typeof views)[];

export const GradesScreen = forGroup<Routes['Grades']>(function Grades({ group, groupId }) {
  const { t } = useTranslation(['grades', 'sheets']);
  const navigation = useNavigation();
  const account = useAccount();
  const table = useGradeTable(group);
  const [view, setView] = useState<keyof typeof views>('assessments');
  const Content = views[view];
  const refresh = useCallback(() => attempt(account.catchUp()), [account]);
  const { width, fontScale } = useWindowDimensions();
  // Two buttons, one above the other, would leave little of the list.
  const isCramped = !group.archived && width / fontScale < 375;
  const exporting: HeaderAction = {
    icon: 'share-outline',
    label: t('export.title'),
    onPress: () => navigation.navigate('GradeExport', { groupId }),
  };
  const importing: HeaderAction = {
    icon: 'clipboard-outline',
    label: t('sheets:title'),
    onPress: () => navigation.navigate('ImportScores', { groupId }),
  };
  const adding: HeaderAction = {
    icon: 'add',
    label: t('assessment.add'),
    onPress: () => navigation.navigate('AssessmentForm', { groupId }),
  };
  // A spreadsheet has a use for all the height, so its buttons join the header.
  const isSpreadsheet = useIsWide() && view === 'overview';
  const actions = [
    !group.archived && { ...importing, caption: isCramped ? undefined : t('sheets:import') },
    isCramped && exporting,
    isSpreadsheet && !isCramped && { ...exporting, caption: exporting.label },
    !group.archived && isSpreadsheet && { ...adding, caption: adding.label },
  ].filter((action) => action !== false);

  return (
    <Screen
      title={t('title')}
      subline={group.name}
      actions={actions}
      width={view === 'overview' ? 'full' : 'reading'}
      scroll={false}
      footer={
        !isSpreadsheet && (
          <Box className="flex-row flex-wrap gap-2">
            {!isCramped && <Button variant="secondary" className="grow" {...exporting} />}
            {!group.archived && <Button className="grow" {...adding} />}
          </Box>
        )
      }
    >
      <Column className="gap-2 pb-2">
        <ArchivedNotice group={group} />
        <LostMarksNotice />
        <UndoImport groupId={groupId} />
        <Segmented
          label={t('view')}
          hideLabel
          className="w-full max-w-[720px] self-center"
          options={viewNames.map((value) => ({ value, label: t(value) }))}
          value={view}
          onChange={setView}
        />
      </Column>
      <Content group={group} table={table} onRefresh={refresh} />
    </Screen>
  );
});
