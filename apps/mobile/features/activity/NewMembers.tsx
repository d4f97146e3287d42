import { useIsFocused } from '@react-navigation/native';
import type { Group, Member } from '@textbook/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Notice } from '@/components/ui';
import { useAccount, useAccountState } from '@/data';
import { useInForeground } from '@/platform/useInForeground';
import { markMembersSeen, selectNewMembers } from './selectors';
import { useNames } from './useNames';

const NONE: Member[] = [];

/** Tells a teacher who has joined since she last looked, for the length of this visit. */
export function NewMembers({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation('activity');
  const account = useAccount();
  const unseen = useAccountState(
    (state) => selectNewMembers(state)[group.id] ?? NONE,
    shallowEqual,
  );
  const [focused, inForeground] = [useIsFocused(), useInForeground()];
  const [shownIds, setShownIds] = useState<string[]>([]);
  const added = unseen.map(({ userId }) => userId).filter((id) => !shownIds.includes(id));
  if (added.length > 0) setShownIds([...added, ...shownIds]);

  useEffect(() => {
    // If that cannot be saved, they stay new.
    if (focused && inForeground) markMembersSeen(account, [group.id]).catch(() => undefined);
  }, [account, group.id, unseen, focused, inForeground]);

  const who = useNames(group, shownIds);
  return who.count > 0 && <Notice icon="person-add" message={t('kind.joined', who)} />;
}
