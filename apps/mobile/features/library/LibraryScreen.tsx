import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, EmptyState, List, TabScreen, type HeaderAction } from '@/components/ui';
import { useAccount, useMe, useOwnRecordsAreWhole } from '@/data';
import { AfterFirstFetch } from '@/features/errors';
import { useGroups } from '@/features/groups';
import { InstallHint } from '@/features/install';
import { ContinueReading } from './ContinueReading';
import { EmptyLibrary } from './EmptyLibrary';
import { LibraryItem } from './LibraryItem';
import { LibraryTools } from './LibraryTools';
import { listRows, noFilter } from './rows';
import { useLibrary } from './useLibrary';
import { useLibraryMenus } from './useLibraryMenus';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const account = useAccount();
  const teaches = useMe().role === 'teacher';
  const { subjects, count, downloaded } = useLibrary();
  const whole = useOwnRecordsAreWhole();
  const menus = useLibraryMenus(subjects);
  const groups = useGroups();

  // A filter lapses with its subject or group, which could otherwise no longer be switched off.
  const [chosen, setFilter] = useState(noFilter);
  const subjectKey = subjects.find(({ key }) => key === chosen.subjectKey)?.key ?? null;
  const groupId = groups.find(({ id }) => id === chosen.groupId)?.id ?? null;
  const filter = useMemo(() => ({ subjectKey, groupId }), [subjectKey, groupId]);
  const rows = useMemo(
    () => listRows(subjects, groups, count > 0 ? filter : noFilter),
    [subjects, groups, count, filter],
  );

  const actions: HeaderAction[] = [
    { icon: 'pricetag-outline', label: t('subject.add'), onPress: menus.addSubject },
  ];
  if (teaches) {
    const onPress = (): void => navigation.navigate('UploadMaterial');
    actions.unshift({ icon: 'cloud-upload-outline', label: t('upload.title'), onPress });
  }

  return (
    <TabScreen
      title={t('title')}
      subline={whole && count > 0 && t('summary', { count, downloaded })}
      actions={actions}
      scroll={false}
    >
      <List
        data={rows}
        gap={10}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <LibraryItem row={item} menus={menus} />}
        onRefresh={account.catchUp}
        ListHeaderComponent={
          count > 0 ? (
            <>
              <InstallHint />
              <ContinueReading />
              <LibraryTools {...{ subjects, groups, filter }} onFilter={setFilter} />
            </>
          ) : (
            <Box className="pb-4">
              <InstallHint />
              <EmptyLibrary />
            </Box>
          )
        }
        ListEmptyComponent={
          count > 0 ? (
            <AfterFirstFetch of="own">
              <EmptyState
                icon="funnel"
                title={t('filter.nothing')}
                action={{ label: t('filter.clear'), onPress: () => setFilter(noFilter) }}
              />
            </AfterFirstFetch>
          ) : null
        }
      />
      {menus.dialog}
    </TabScreen>
  );
}
