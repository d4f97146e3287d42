import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Routes } from '@/components/navigation';
import { Button, Column, Screen, Segmented, type HeaderAction } from '@/components/ui';
import { useAccount } from '@/data';
import { attempt } from '@/features/errors';
import { ArchivedNotice } from '../ArchivedNotice';
import { forGroup } from '../guards';
import { LostMarksNotice } from '../lost/LostMarksNotice';
import { useGradeTable } from '../useGradebook';
import { AssessmentList } from './AssessmentList';
import { GradeGrid } from './GradeGrid';
import { StudentList } from './StudentList';

const views = { assessments: AssessmentList, students: StudentList, overview: GradeGrid };
const viewNames = Object.keys(views) as (keyof typeof views)[];

export const GradesScreen = forGroup<Routes['Grades']>(function Grades({ group, groupId }) {
  const { t } = useTranslation('grades');
  const navigation = useNavigation();
  const account = useAccount();
  const table = useGradeTable(group);
  const [view, setView] = useState<keyof typeof views>('assessments');
  const Content = views[view];
  const { width, fontScale } = useWindowDimensions();
  // Two buttons, one above the other, would leave little of the list.
  const isCramped = !group.archived && width / fontScale < 375;
  const exporting: HeaderAction = {
    icon: 'share-outline',
    label: t('export.title'),
    onPress: () => navigation.navigate('GradeExport', { groupId }),
  };

  return (
    <Screen
      title={t('title')}
      subline={group.name}
      actions={isCramped ? [exporting] : []}
      scroll={false}
      footer={
        <View className="flex-row flex-wrap gap-2">
          {!isCramped && <Button variant="secondary" className="grow" {...exporting} />}
          {!group.archived && (
            <Button
              icon="add"
              label={t('assessment.add')}
              className="grow"
              onPress={() => navigation.navigate('AssessmentForm', { groupId })}
            />
          )}
        </View>
      }
    >
      <Column className="gap-2 pb-2">
        <ArchivedNotice group={group} />
        <LostMarksNotice />
        <Segmented
          label={t('view')}
          hideLabel
          options={viewNames.map((value) => ({ value, label: t(value) }))}
          value={view}
          onChange={setView}
        />
      </Column>
      <Content group={group} table={table} onRefresh={() => attempt(account.catchUp())} />
    </Screen>
  );
});
