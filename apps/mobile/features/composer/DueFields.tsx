import type { Group } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Box,
  DateField,
  Field,
  FormField,
  Pair,
  Row,
  RowGroup,
  Switch,
  Text,
  TextField,
  TimeField,
  useFormats,
} from '@/components/ui';
import { useAccount, useRecordsByKey } from '@/data';
import { describeDue } from '@/features/due';
import { GroupMark, nameAmong } from '@/features/groups';
import {
  dueIn,
  dueMoment,
  problemWith,
  suggestedDue,
  type Due,
  type LocalTime,
  type PostContent,
  type PostValues,
} from './postForm';

const USUAL_MAXIMUM = '10';

interface Props {
  control: Control<PostValues, unknown, PostContent>;
  /** The post has its assessment already. */
  inGradebook?: boolean;
}

/** Makes a post homework: when it is due in each group, and whether it is graded. */
export function DueFields({ control, inGradebook }: Props): ReactNode {
  const { t } = useTranslation('due');
  const { clock } = useAccount();
  const allGroups = useRecordsByKey('groups');
  const groups = useWatch({ control, name: 'groupIds' }).flatMap((id) => allGroups[id] ?? []);

  const gradebook = inGradebook ? (
    <Row icon="stats-chart" label={t('form.inGradebook')} detail={t('form.inGradebookHint')} />
  ) : (
    <FormField control={control} name="maxScore">
      {({ value, onChange, error }) => (
        <>
          <Switch
            icon="stats-chart"
            label={t('form.graded')}
            value={value !== null}
            onChange={(graded) => onChange(graded ? USUAL_MAXIMUM : null)}
          />
          {value !== null && (
            <Box className="pb-4">
              <TextField
                label={t('form.maxScore')}
                inputMode="decimal"
                {...{ value, onChange, error }}
              />
            </Box>
          )}
        </>
      )}
    </FormField>
  );

  return (
    <FormField control={control} name="due">
      {({ value, onChange, error }) => (
        <RowGroup>
          <Switch
            icon="calendar"
            label={t('form.toggle')}
            value={value !== null}
            onChange={(due) => onChange(due ? suggestedDue(clock.now()) : null)}
          />
          {value && (
            <Field hideLabel label={t('form.toggle')} error={error} className="pb-4 pt-3">
              <Dates groups={groups} due={value} onChange={onChange} />
            </Field>
          )}
          {value && groups.length > 1 && (
            <Switch
              icon="people"
              label={t('form.byGroup')}
              value={value.byGroup !== null}
              onChange={(differs) =>
                onChange({
                  common: dueIn(value, groups[0]?.id ?? ''),
                  byGroup: differs ? {} : null,
                })
              }
            />
          )}
          {value && gradebook}
        </RowGroup>
      )}
    </FormField>
  );
}

function Dates(props: { groups: Group[]; due: Due; onChange: (due: Due) => void }): ReactNode {
  const { groups, due, onChange } = props;
  if (due.byGroup === null || groups.length === 0) {
    return <DateAndTime value={due.common} onChange={(common) => onChange({ ...due, common })} />;
  }
  return (
    <Box className="gap-4">
      {groups.map((group) => (
        <Box key={group.id} className="gap-2">
          <Box className="flex-row items-center gap-2">
            <GroupMark groupId={group.id} size={24} />
            <Text weight="medium" className="flex-1">
              {nameAmong(group, groups)}
            </Text>
          </Box>
          <DateAndTime
            name={nameAmong(group, groups)}
            value={dueIn(due, group.id)}
            onChange={(own) => onChange({ ...due, byGroup: { ...due.byGroup, [group.id]: own } })}
          />
        </Box>
      ))}
    </Box>
  );
}

interface DateAndTimeProps {
  /** The group's, where each has its own. */
  name?: string;
  value: LocalTime;
  onChange: (value: LocalTime) => void;
}

/** Below the pickers it reads as the class will read it, which settles what midnight means. */
function DateAndTime({ name, value, onChange }: DateAndTimeProps): ReactNode {
  const { t } = useTranslation('due');
  const formats = useFormats();
  const { clock } = useAccount();
  const hideLabel = name !== undefined;
  return (
    <Box className="gap-1.5">
      <Pair>
        <DateField
          hideLabel={hideLabel}
          label={t(name ? 'form.dayIn' : 'form.day', { name })}
          value={value.day}
          onChange={(day) => onChange({ ...value, day })}
        />
        <TimeField
          hideLabel={hideLabel}
          label={t(name ? 'form.timeIn' : 'form.time', { name })}
          value={value.time}
          onChange={(time) => onChange({ ...value, time })}
        />
      </Pair>
      {!problemWith(value) && (
        <Text variant="caption" tone="muted">
          {describeDue(dueMoment(value).toISOString(), clock.now(), t, formats)}
        </Text>
      )}
    </Box>
  );
}
