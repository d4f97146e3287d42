import type { ReactNode } from 'react';
import { useHasUnsentComments } from '@/features/comments';
import { LostMarksNotice, useHasLostMarks } from '@/features/grades';
import { GroupsTab, useGroupsBadge } from '@/features/wall';
import type { TabEntry } from '../entries';

function Groups(): ReactNode {
  return <GroupsTab notice={<LostMarksNotice />} />;
}

const useUnsent = (): boolean => [useHasUnsentComments(), useHasLostMarks()].includes(true);

export const groupsTab: TabEntry = {
  component: Groups,
  icon: 'people',
  useBadge: useGroupsBadge,
  useUnsent,
};
