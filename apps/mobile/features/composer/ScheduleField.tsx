import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, DateField, Field, Pair, RowGroup, Switch, TimeField } from '@/components/ui';
import { useAccount } from '@/data';
import { suggestedSchedule, type LocalTime } from './postForm';

interface Props {
  value: LocalTime | null;
  onChange: (value: LocalTime | null) => void;
  error?: string;
}

export function ScheduleField({ value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation('wall');
  const { clock } = useAccount();
  return (
    <Field hideLabel label={t('schedule.toggle')} error={error}>
      <RowGroup>
        <Switch
          icon="time"
          label={t('schedule.toggle')}
          value={value !== null}
          onChange={(later) => onChange(later ? suggestedSchedule(clock.now()) : null)}
        />
        {value && (
          <Box className="pb-4 pt-3">
            <Pair>
              <DateField
                label={t('schedule.day')}
                value={value.day}
                onChange={(day) => onChange({ ...value, day })}
              />
              <TimeField
                label={t('schedule.time')}
                value={value.time}
                onChange={(time) => onChange({ ...value, time })}
              />
            </Pair>
          </Box>
        )}
      </RowGroup>
    </Field>
  );
}
