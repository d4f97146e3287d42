import { useNavigation } from '@react-navigation/native';
import type { Group } from '@textbook/contract';
import type { GradeTable } from '@textbook/gradebook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, useFormats } from '@/components/ui';
import { PercentRing } from '../figures/PercentRing';

/** Says how the group's term grade is worked out, and leads to its set-up. */
export function GradingRow({ group, table }: { group: Group; table: GradeTable }): ReactNode {
  const { t } = useTranslation('term');
  const navigation = useNavigation();
  const formats = useFormats();
  const { grading, termAverage } = table;
  if (!grading && group.archived) return null;

  const weights = grading?.categories.map(
    ({ name, weight }) => `${name} ${formats.number(weight)}`,
  );
  const method = grading?.method === 'points' ? t('byPoints') : weights?.join(' · ');
  return (
    <RowGroup>
      <Row
        icon={grading ? undefined : 'pie-chart'}
        leading={<PercentRing percent={termAverage} label={t('classTitle')} size={60} />}
        label={t('title')}
        detail={method ?? t('setUp')}
        onPress={() => navigation.navigate('Grading', { groupId: group.id })}
      />
    </RowGroup>
  );
}
