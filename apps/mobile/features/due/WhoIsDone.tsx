import { useNavigation } from '@react-navigation/native';
import { headlineOf, nameOf } from '@textbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/sheets';
import { Avatar, Box, Button, Row, SectionTitle, Text } from '@/components/ui';
import { useRecord } from '@/data';
import { describeMember } from '@/features/groups';
import { byName } from '@/locales/formats';
import type { DuePost } from './agenda';
import { useProgress } from './useHomework';

/** For the teacher: how many have ticked, and behind that their names. */
export function WhoIsDone({ post }: { post: DuePost }): ReactNode {
  const { t } = useTranslation('due');
  const { done, notDone } = useProgress(post);
  const total = done.length + notDone.length;
  // By id, since a list recycles its rows.
  const [openFor, setOpenFor] = useState<string>();
  return (
    <>
      <Button
        compact
        variant="plain"
        tone={done.length > 0 && notDone.length === 0 ? 'success' : 'accent'}
        label={total > 0 ? t('progress', { done: done.length, total }) : t('who.noStudents')}
        className="!px-2"
        onPress={() => setOpenFor(post.id)}
      />
      {openFor === post.id && <Names post={post} onClose={() => setOpenFor(undefined)} />}
    </>
  );
}

function Names({ post, onClose }: { post: DuePost; onClose: () => void }): ReactNode {
  const { t } = useTranslation('due');
  const { navigate } = useNavigation();
  const { groupId } = post;
  const progress = useProgress(post);
  const assessment = useRecord('assessments', post.assessmentId ?? '', groupId);
  const lists = (['notDone', 'done'] as const).filter((which) => progress[which].length > 0);

  return (
    <Sheet title={headlineOf(post)} onClose={onClose}>
      {assessment && (
        <Button
          compact
          variant="secondary"
          icon="stats-chart-outline"
          label={t('who.scores')}
          onPress={() => {
            onClose();
            navigate('Scores', { groupId, assessmentId: assessment.id });
          }}
        />
      )}
      {lists.length === 0 && <Text tone="muted">{t('who.nobody')}</Text>}
      {lists.map((which) => (
        <Box key={which}>
          <SectionTitle title={t(`who.${which}`, { count: progress[which].length })} />
          {[...progress[which]]
            .sort((a, b) => byName(nameOf(a), nameOf(b)))
            .map((pupil) => (
              <Row
                key={pupil.userId}
                leading={<Avatar name={nameOf(pupil)} size={32} />}
                label={nameOf(pupil)}
                detail={describeMember(pupil)}
              />
            ))}
        </Box>
      ))}
    </Sheet>
  );
}
