import { fields, maxLength, type Group } from '@textbook/contract';
import { gradingOf, type Student } from '@textbook/gradebook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui';
import { useAccount } from '@/data';
import { TextDialog } from '../TextDialog';

const termDetails = {
  termComment: { icon: 'chatbubble', limit: maxLength.termComment, rows: 5 },
  termOverride: { icon: 'ribbon', limit: maxLength.gradeLabel, rows: undefined },
  studentNumber: { icon: 'id-card', limit: maxLength.studentNumber, rows: undefined },
} as const;

type TermDetail = keyof typeof termDetails;
export type Detail = TermDetail | 'registerName';

interface Props {
  group: Group;
  student: Student;
}

/** What the teacher keeps on a student besides marks. */
export function DetailRows({
  group,
  student,
  onEdit,
}: Props & { onEdit: (detail: Detail) => void }): ReactNode {
  const { t } = useTranslation(['term', 'grades']);
  const shown = (Object.keys(termDetails) as TermDetail[]).filter(
    (detail) => detail !== 'termOverride' || gradingOf(group),
  );
  return (
    <RowGroup>
      {shown.map((detail) => (
        <Row
          key={detail}
          icon={termDetails[detail].icon}
          label={t(`${detail}.title`)}
          detail={student[detail] ?? t('pupil.notSet')}
          onPress={group.archived ? undefined : () => onEdit(detail)}
        />
      ))}
      <Row
        icon="create"
        label={t('grades:pupil.registerName')}
        detail={student.registerName ?? student.displayName}
        onPress={() => onEdit('registerName')}
      />
    </RowGroup>
  );
}

export function DetailDialog({
  group,
  student,
  detail,
  onClose,
}: Props & { detail: Detail; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['term', 'grades']);
  const account = useAccount();
  const shared = {
    draft: `${detail}/${group.id}/${student.id}`,
    initial: student[detail] ?? '',
    onClose,
  };

  if (detail === 'registerName') {
    const params = { id: group.id, userId: student.id };
    return (
      <TextDialog
        {...shared}
        title={t('grades:pupil.registerName')}
        message={t('grades:pupil.registerNameMessage', { name: student.displayName })}
        icon="create"
        field={{
          label: t('grades:pupil.name'),
          hint: t('grades:pupil.registerNameHint'),
          limit: maxLength.displayName,
          autoCapitalize: 'words',
        }}
        schema={fields.optionalLine(maxLength.displayName)}
        onSave={(registerName) => account.call('updateMember', { params, body: { registerName } })}
      />
    );
  }

  /** An override of "b" is the scale's "B". */
  function asInScale(text: string): string {
    const scale = detail === 'termOverride' ? group.grading?.scale : undefined;
    return scale?.find(({ label }) => label.toLowerCase() === text.toLowerCase())?.label ?? text;
  }

  const { icon, limit, rows } = termDetails[detail];
  const params = { id: group.id, studentId: student.id };
  return (
    <TextDialog
      {...shared}
      title={t(`${detail}.title`)}
      icon={icon}
      field={{ label: t(`${detail}.label`), hint: t(`${detail}.hint`), limit, rows }}
      schema={rows ? fields.optionalText(limit) : fields.optionalLine(limit)}
      onSave={(text) =>
        account.call('updateTermDetails', { params, body: { [detail]: asInScale(text) } })
      }
    />
  );
}
