import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, DateField, Pair, Row, RowGroup, Segmented, Switch } from '@/components/ui';
import { Select } from '@/components/ui/Select';
import { useRecords } from '@/data';
import { useRoster } from '../useGradebook';
import { canZip, withContent, type Choices } from './choices';
import { FormatTiles } from './FormatTiles';
import { SchoolRow } from './SchoolRow';

interface Props {
  groupId: string;
  /** How many classes one workbook could hold. */
  classCount: number;
  choices: Choices;
  onChange: (change: Partial<Choices>) => void;
}

export function ChoicesForm({ groupId, classCount, choices, onChange }: Props): ReactNode {
  const { t } = useTranslation('grades');
  const active = useRoster(groupId);
  const removed = useRoster(groupId, 'removed');
  const dates = useRecords('assessments', groupId)
    .map(({ date }) => date)
    .sort();
  const { content, format, byDate, from, to } = choices;
  const include = (field: Extract<keyof Choices, `include${string}`>): ReactNode => (
    <Switch
      label={t(`export.${field}`)}
      value={choices[field]}
      onChange={(value) => onChange({ [field]: value })}
    />
  );

  return (
    <Box className="gap-4">
      <Segmented
        label={t('export.content')}
        hideLabel
        options={(['table', 'reports'] as const).map((value) => ({
          value,
          label: t(`export.${value}`),
        }))}
        value={content}
        onChange={(value) => value !== content && onChange(withContent(value, format))}
      />
      {content === 'reports' && (
        <Select
          label={t('student')}
          options={[
            { value: null, label: t('export.everyone') },
            ...active.map(({ student, name }) => ({ value: student.id, label: name })),
            ...removed.map(({ student, name }) => ({
              value: student.id,
              label: t('export.removedStudent', { name }),
            })),
          ]}
          value={choices.studentId}
          onChange={(studentId) => onChange({ studentId })}
        />
      )}
      <FormatTiles
        formats={content === 'table' ? ['xlsx', 'docx', 'pdf'] : ['docx', 'pdf']}
        value={format}
        onChange={(value) => onChange({ format: value })}
      />
      <RowGroup>
        {format === 'xlsx' && classCount > 1 && (
          <Switch
            label={t('export.allClasses')}
            detail={t('export.allClassesHint', { count: classCount })}
            value={choices.allClasses}
            onChange={(allClasses) => onChange({ allClasses })}
          />
        )}
        {content === 'reports' &&
          !choices.studentId &&
          (canZip(choices) ? (
            <Switch
              label={t('export.fileEach')}
              detail={t('export.fileEachHint')}
              value={choices.fileEach}
              onChange={(fileEach) => onChange({ fileEach })}
            />
          ) : (
            <Row label={t('export.fileEach')} detail={t('export.fileEachNeedsDocx')} />
          ))}
        {include('includeComments')}
        {format === 'xlsx' && include('includeNumbers')}
        {format === 'xlsx' && include('includeEmails')}
        {format !== 'xlsx' && <SchoolRow />}
      </RowGroup>
      <Segmented
        label={t('assessments')}
        options={(['all', 'homework', 'quiz'] as const).map((value) => ({
          value,
          label: t(`export.${value}`),
        }))}
        value={choices.kind}
        onChange={(kind) => onChange({ kind })}
      />
      <RowGroup>
        <Switch
          label={t('export.byDate')}
          value={byDate}
          onChange={(value) =>
            onChange({
              byDate: value,
              from: from || (dates[0] ?? ''),
              to: to || (dates.at(-1) ?? ''),
            })
          }
        />
        {byDate && (
          <Box className="py-3">
            <Pair>
              <DateField
                label={t('export.from')}
                value={from}
                onChange={(value) => onChange({ from: value })}
              />
              <DateField
                label={t('export.to')}
                error={to && to < from ? t('export.backwards') : undefined}
                value={to}
                onChange={(value) => onChange({ to: value })}
              />
            </Pair>
          </Box>
        )}
      </RowGroup>
      <Segmented
        label={t('export.paper')}
        options={(['a4', 'letter'] as const).map((value) => ({
          value,
          label: t(`export.papers.${value}`),
        }))}
        value={choices.paper}
        onChange={(paper) => onChange({ paper })}
      />
    </Box>
  );
}
