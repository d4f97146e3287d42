import { nameOf, type Group } from '@textbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/sheets';
import { Avatar, Box, Button, Row, SectionTitle } from '@/components/ui';
import { useLocal } from '@/data';
import { describeMember, useMembers } from '@/features/groups';
import { postReaders } from './useAttention';

export function SeenBy({ group, postId }: { group: Group; postId: string }): ReactNode {
  const { t } = useTranslation('wall');
  const { active } = useMembers(group.id);
  const readers = useLocal(postReaders, postId);
  const [openFor, setOpenFor] = useState<string>();
  const total = readers ? readers.seen.length + readers.unseen.length : 0;
  if (!readers || total === 0) return null;

  const summary = t('readers.summary', { seen: readers.seen.length, total });
  const list = (which: keyof typeof readers): ReactNode =>
    readers[which].length > 0 && (
      <Box>
        <SectionTitle title={t(`readers.${which}`, { count: readers[which].length })} />
        {active
          .filter(({ userId }) => readers[which].includes(userId))
          .map((member) => (
            <Row
              key={member.userId}
              label={nameOf(member)}
              detail={describeMember(member)}
              leading={<Avatar name={nameOf(member)} size={32} />}
            />
          ))}
      </Box>
    );

  return (
    <>
      <Button
        compact
        variant="plain"
        tone="muted"
        label={summary}
        onPress={() => setOpenFor(postId)}
      />
      {openFor === postId && (
        <Sheet title={summary} onClose={() => setOpenFor(undefined)}>
          {list('unseen')}
          {list('seen')}
        </Sheet>
      )}
    </>
  );
}
