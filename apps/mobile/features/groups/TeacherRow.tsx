import type { Group } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, IconButton, Row } from '@/components/ui';
import { useStartThread } from '@/features/messages';

/** Anyone can sign up under any name, so a student is shown the teacher's address too. */
export function TeacherRow({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation('groups');
  const startThread = useStartThread();
  const { teacherId, teacherName: name, teacherEmail } = group;
  return (
    <Row label={name} detail={teacherEmail} leading={<Avatar name={name} />}>
      <IconButton
        icon="chatbubble-outline"
        tone="accent"
        label={t('members.message', { name })}
        onPress={() => startThread(teacherId)}
      />
    </Row>
  );
}
