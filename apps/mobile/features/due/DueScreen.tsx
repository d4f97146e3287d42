import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, EmptyState, List, Screen, SectionTitle, Segmented } from '@/components/ui';
import { useAccount, useMe, useRecordsByKey } from '@/data';
import { AfterFirstFetch } from '@/features/errors';
import { arrange, type Homework, type Section } from './agenda';
import { HomeworkRow } from './HomeworkRow';
import { useHomework, useVisitStart, type Side } from './useHomework';
import { useNow } from './useNow';

const SIDES = ['teacher', 'member'] as const;
/** The rows are short, so the usual first batch would take a second layout to fill a phone. */
const oneScreenful = { initialDrawBatchSize: 12 };

/** The homework of all the user's classes. A teacher who is also in a colleague's group has two lists. */
export function DueScreen(): ReactNode {
  const { t } = useTranslation('due');
  const { catchUp } = useAccount();
  const [homework, ticks] = [useHomework(), useRecordsByKey('ticks')];
  const [now, visitStart] = [useNow(), useVisitStart()];
  const usualSide = useMe().role === 'teacher' ? 'teacher' : 'member';
  const [chosen, setChosen] = useState<Side>();
  const sides = SIDES.filter((one) => homework[one].length > 0);
  const side = sides.find((one) => one === chosen) ?? sides[0] ?? usualSide;
  const rows = arrange(homework[side], ticks, now, visitStart).flat(2);

  return (
    <Screen scroll={false} title={t('title')}>
      <List<Section | Homework>
        data={rows}
        gap={8}
        overrideProps={oneScreenful}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.post.id)}
        getItemType={(row) => typeof row}
        onRefresh={catchUp}
        ListHeaderComponent={
          sides.length > 1 ? (
            <Segmented
              hideLabel
              label={t('view.label')}
              options={sides.map((value) => ({ value, label: t(`view.${value}`) }))}
              value={side}
              onChange={setChosen}
            />
          ) : null
        }
        ListEmptyComponent={
          <AfterFirstFetch>
            <EmptyState icon="checkmark-done" title={t('none.title')} message={t(`none.${side}`)} />
          </AfterFirstFetch>
        }
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionTitle title={t(`sections.${item}`)} />
          ) : (
            <Box className="rounded-2xl bg-card py-1">
              <HomeworkRow homework={item} now={now} />
            </Box>
          )
        }
      />
    </Screen>
  );
}
