import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Text, Touchable } from '@/components/ui';
import { useNotation } from '../useGradebook';
import type { TableColumn } from './figures';

export type SizedColumn = TableColumn & { width: number };

interface Props {
  groupId: string;
  columns: SizedColumn[];
  showsMaxima?: boolean;
}

/** Titles are never cut short, since two may differ only in their ends. Each opens its assessment. */
export function Headings({ groupId, columns, showsMaxima }: Props): ReactNode {
  const { t } = useTranslation('grades');
  const navigation = useNavigation();
  const notation = useNotation();
  return (
    <Box className="flex-row items-end">
      <Text variant="caption" tone="muted" className="min-w-0 flex-1 py-1 pl-3">
        {t('student')}
      </Text>
      {columns.map(({ assessment, heading, width }) =>
        assessment ? (
          <Touchable
            key={assessment.id}
            className="min-h-11 justify-end px-0.5 py-1"
            style={{ width }}
            onPress={() => navigation.navigate('Scores', { groupId, assessmentId: assessment.id })}
          >
            <Text variant="caption" tone="accent" className="text-center">
              {heading}
            </Text>
            {showsMaxima && (
              <Text variant="caption" tone="muted" className="text-center">
                {`/ ${notation.score(assessment.maxScore)}`}
              </Text>
            )}
          </Touchable>
        ) : (
          <Text
            key={heading}
            variant="caption"
            tone="muted"
            className="py-1 text-center"
            style={{ width }}
          >
            {heading}
          </Text>
        ),
      )}
    </Box>
  );
}
