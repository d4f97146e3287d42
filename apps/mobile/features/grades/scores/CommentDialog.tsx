import { fields, maxLength, type Assessment } from '@textbook/contract';
import type { RosterEntry } from '@textbook/gradebook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { gradeKey, useAccount, useDelivery, useRecord } from '@/data';
import { refusedEdit, saveGrades } from '../saving';
import { TextDialog } from '../TextDialog';

interface Props {
  assessment: Assessment;
  entry: RosterEntry;
  onClose: () => void;
}

export function CommentDialog({ assessment, entry, onClose }: Props): ReactNode {
  const { t } = useTranslation('grades');
  const account = useAccount();
  const studentId = entry.student.id;
  const stored = useRecord('grades', studentId, assessment.id);
  const grade = { ...stored, ...refusedEdit(useDelivery(gradeKey(assessment.id, studentId))) };
  return (
    <TextDialog
      title={entry.name}
      icon="chatbubble"
      field={{
        label: t('comment.label'),
        hint: t('comment.hint'),
        limit: maxLength.gradeComment,
        rows: 3,
      }}
      schema={fields.optionalText(maxLength.gradeComment)}
      draft={gradeKey(assessment.id, studentId)}
      initial={grade.comment ?? ''}
      onSave={(comment) => saveGrades(account, assessment, [{ studentId, comment }])}
      onClose={onClose}
    />
  );
}
