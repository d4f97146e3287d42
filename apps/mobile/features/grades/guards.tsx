import type { Assessment, Group } from '@textbook/contract';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components/ui';
import { useGradebookIsWhole, useGroupIsWhole, useRecord } from '@/data';
import { AfterFirstFetch, Unfetched } from '@/features/errors';
import { useTaughtGroup } from './useGradebook';

interface Routed<Params> {
  route: { params: Params };
}

/** Stands in for a screen whose records have not arrived yet, are gone, or are not this user's. */
export function Unavailable(): ReactNode {
  const { t } = useTranslation('grades');
  return (
    <Screen title={t('title')}>
      <AfterFirstFetch of="own">
        <EmptyState
          icon="lock-closed-outline"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
        />
      </AfterFirstFetch>
    </Screen>
  );
}

/** A gradebook that was fetched and is still not whole has records that need a newer app. */
function Incomplete({ group, fetched }: { group: Group; fetched: boolean }): ReactNode {
  const { t } = useTranslation('grades');
  return (
    <Screen title={t('title')} subline={group.name}>
      {fetched ? (
        <EmptyState
          icon="arrow-up-circle-outline"
          title={t('needsUpdate.title')}
          message={t('needsUpdate.message')}
        />
      ) : (
        <Unfetched />
      )}
    </Screen>
  );
}

/** Makes a screen of a component that needs a group which the user teaches. */
export function forGroup<Params extends { groupId: string }>(
  Content: ComponentType<Params & { group: Group }>,
): (props: Routed<Params>) => ReactNode {
  return function GroupScreen({ route: { params } }) {
    const group = useTaughtGroup(params.groupId);
    const fetched = useGroupIsWhole(params.groupId);
    const whole = useGradebookIsWhole(params.groupId);
    if (!group) return <Unavailable />;
    if (!whole) return <Incomplete group={group} fetched={fetched} />;
    return <Content key={group.id} {...params} group={group} />;
  };
}

export function forAssessment(
  Content: ComponentType<{ group: Group; assessment: Assessment }>,
): (props: Routed<{ groupId: string; assessmentId: string }>) => ReactNode {
  return forGroup<{ groupId: string; assessmentId: string }>(function AssessmentScreen({
    group,
    assessmentId,
  }) {
    const assessment = useRecord('assessments', assessmentId, group.id);
    return assessment ? (
      <Content key={assessment.id} group={group} assessment={assessment} />
    ) : (
      <Unavailable />
    );
  });
}
