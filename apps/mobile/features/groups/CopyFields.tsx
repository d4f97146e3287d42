import type { Body } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, CheckList, DateField, RowGroup, Switch } from '@/components/ui';
import { useGroupIsWhole, useRecords } from '@/data';
import { byName } from '@/locales/formats';

export type CopyChoices = Required<
  Pick<Body<'copyGroup'>, 'materialIds' | 'gradebook' | 'firstDate'>
>;

interface Props {
  fromId: string;
  value: CopyChoices;
  onChange: (value: CopyChoices) => void;
  /** Of the date. */
  error?: string;
}

/** What a new group takes from an old one. */
export function CopyFields({ fromId, value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation('groups');
  const books = useRecords('materials')
    .filter(({ groupIds }) => groupIds.includes(fromId))
    .sort((a, b) => byName(a.title, b.title));
  const count = useRecords('assessments', fromId).length;
  const counted = useGroupIsWhole(fromId);

  return (
    <>
      {books.length > 0 && (
        <CheckList
          label={t('copy.books')}
          hint={t('copy.booksHint')}
          options={books.map(({ id, title }) => ({ value: id, label: title }))}
          value={value.materialIds}
          onChange={(materialIds) => onChange({ ...value, materialIds })}
        />
      )}
      <RowGroup>
        <Switch
          icon="stats-chart"
          label={t('copy.gradebook')}
          detail={counted ? t('copy.assessments', { count }) : undefined}
          value={value.gradebook}
          onChange={(gradebook) => onChange({ ...value, gradebook })}
        />
        {value.gradebook && (count > 0 || !counted) && (
          <Box className="pb-4 pt-3">
            <DateField
              label={t('copy.firstDate')}
              hint={t('copy.firstDateHint')}
              error={error}
              value={value.firstDate}
              onChange={(firstDate) => onChange({ ...value, firstDate })}
            />
          </Box>
        )}
      </RowGroup>
    </>
  );
}
