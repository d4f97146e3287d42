import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentRecordsAreWhole, useRecordsByKey } from '@/data';
import { isOwed, summarise } from './agenda';
import { HomeCard, type Line } from './HomeCard';
import { useHomework, useVisitStart } from './useHomework';
import { useNow } from './useNow';

const ROWS = 3;

/** What is due and overdue in all of a member's classes. */
export function MemberCard({ onlyWithHomework }: { onlyWithHomework: boolean }): ReactNode {
  const { t } = useTranslation('due');
  const { navigate } = useNavigation();
  const [homework, ticks] = [useHomework().member, useRecordsByKey('ticks')];
  const [now, visitStart, whole] = [useNow(), useVisitStart(), useCurrentRecordsAreWhole()];
  const { done, total, overdue, today } = summarise(homework, ticks, now);
  if (onlyWithHomework && total === 0) return null;

  const counts = [
    ['overdue', overdue, 'danger'],
    ['today', today, overdue > 0 ? 'muted' : 'caution'],
    overdue + today > 0
      ? (['coming', total - done - overdue - today, 'muted'] as const)
      : (['toDo', total - done, 'accent'] as const),
  ] as const;
  const lines = counts.flatMap(([key, count, tone]): Line[] =>
    count > 0 ? [[t(key, { count }), tone]] : [],
  );
  if (!whole) lines.push([t('partial'), 'muted']);
  else if (total === 0) lines.push([t('none.title'), 'success'], [t('none.member'), 'muted']);
  else if (done === total) lines.push([t('allDone'), 'success']);

  // A row that is ticked here stays for this visit, to be seen and taken back.
  const open = homework.filter(
    (item) => isOwed(item) && (ticks[item.post.id]?.updatedAt ?? visitStart) >= visitStart,
  );
  return (
    <HomeCard
      {...{ lines, done, total, now }}
      title={t('title')}
      figure={`${done}/${total}`}
      caption={t('ring.member')}
      next={open.slice(0, ROWS)}
      hasHomework={homework.length > 0}
      onPress={() => navigate('Due')}
    />
  );
}
