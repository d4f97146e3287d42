import type { Group } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Chip, Field } from '@/components/ui';
import { nameAmong } from '@/features/groups';

interface Props {
  groups: Group[];
  value: string[];
  onChange: (groupIds: string[]) => void;
  error?: string;
}

/** Chips rather than rows, so that even eight groups stay in view above the keyboard. */
export function GroupsField({ groups, value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation('wall');
  return (
    <Field label={t('compose.groups')} error={error}>
      <Box role="group" aria-label={t('compose.groups')} className="flex-row flex-wrap gap-x-2">
        {groups.map((group) => {
          const { id } = group;
          const chosen = value.includes(id);
          return (
            <Chip
              key={id}
              whole
              label={nameAmong(group, groups)}
              icon={chosen ? 'checkmark' : 'add'}
              selected={chosen}
              onPress={() => onChange(chosen ? value.filter((one) => one !== id) : [...value, id])}
            />
          );
        })}
      </Box>
    </Field>
  );
}
