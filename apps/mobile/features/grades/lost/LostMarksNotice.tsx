import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, type Question } from '@/components/modals';
import { Notice } from '@/components/ui';
import { selectLostMarkCount, useAccountState } from '@/data';

export const useHasLostMarks = (): boolean =>
  useAccountState((state) => selectLostMarkCount(state) > 0);

/** Stays until the marks that the server lacks are put back or discarded. */
export function LostMarksNotice(): ReactNode {
  const { t } = useTranslation('grades');
  const { navigate } = useNavigation();
  const count = useAccountState(selectLostMarkCount);
  if (count === 0) return null;
  return (
    <Notice
      tone="danger"
      message={t('lost.notice', { count })}
      action={{ label: t('lost.review'), onPress: () => navigate('LostMarks') }}
    />
  );
}

/** Tells the teacher wherever she is, when marks are found to be lost and at each start after. */
export function LostMarksAlert(): null {
  const { t } = useTranslation('grades');
  const { navigate } = useNavigation();
  const lost = useHasLostMarks();
  const tell = useEffectEvent(async () => {
    const question: Question = {
      icon: 'warning',
      title: t('lost.alert'),
      message: t('lost.explanation'),
      confirmLabel: t('lost.review'),
      cancelLabel: t('lost.later'),
    };
    if (await confirm(question)) navigate('LostMarks');
  });
  useEffect(() => {
    if (lost) void tell();
  }, [lost]);
  return null;
}
