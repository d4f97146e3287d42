import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Routes } from '@/components/navigation';
import { Button, Column, Screen, Segmented } from '@/components/ui';
import { useAccount } from '@/data';
import { attempt } from '@/features/errors';
import { forGroup } from '../guards';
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

  return (
    <Screen
      title={t('title')}
      subline={group.name}
      scroll={false}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('export.title')}
            className="grow"
            onPress={() => navigation.navigate('GradeExport', { groupId })}
          />
          <Button
            icon="add"
            label={t('assessment.add')}
            className="grow"
            onPress={() => navigation.navigate('AssessmentForm', { groupId })}
          />
        </View>
      }
    >
      <Column className="pb-2">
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
