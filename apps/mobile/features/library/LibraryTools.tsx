import { useNavigation } from '@react-navigation/native';
import type { Group } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Icon, Pair, Text, Touchable } from '@/components/ui';
import { Select } from '@/components/ui/Select';
import type { LibraryFilter } from './rows';
import { subjectOptions, type LibrarySubject } from './subjects';

interface Props {
  subjects: LibrarySubject[];
  groups: Group[];
  filter: LibraryFilter;
  onFilter: (filter: LibraryFilter) => void;
}

/** The way into search, and the two filters. */
export function LibraryTools({ subjects, groups, filter, onFilter }: Props): ReactNode {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  return (
    <Box className="gap-2 pb-4">
      <Touchable
        className="min-h-12 flex-row items-center gap-2 rounded-xl bg-field px-3.5 py-2"
        onPress={() => navigation.navigate('LibrarySearch')}
      >
        <Icon name="search" size={19} tone="muted" />
        <Text tone="muted" className="flex-1">
          {t('search')}
        </Text>
      </Touchable>
      <Pair>
        <Select
          hideLabel
          label={t('filter.subject')}
          options={[{ value: null, label: t('filter.allSubjects') }, ...subjectOptions(subjects)]}
          value={filter.subjectKey}
          onChange={(subjectKey) => onFilter({ ...filter, subjectKey })}
        />
        <Select
          hideLabel
          label={t('filter.group')}
          options={[
            { value: null, label: t('filter.allGroups') },
            ...groups.map(({ id, name, term }) => ({ value: id, label: name, detail: term })),
          ]}
          value={filter.groupId}
          onChange={(groupId) => onFilter({ ...filter, groupId })}
        />
      </Pair>
    </Box>
  );
}
