import { useNavigation } from '@react-navigation/native';
import { maxLength, minLength, type Group } from '@textbook/contract';
import {
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/components/navigation';
import { Column, EmptyState, List, Screen, SearchField, Text, Touchable } from '@/components/ui';
import { useAccountState, useAllRecords, useRecordsByKey } from '@/data';
import { Ago } from '@/features/conversation';
import { WithGroup } from '@/features/groups';
import { usePersonIn } from '@/features/people';
import { newestFirst } from './feed';
import { selectFeed } from './selectors';
import { searchWall, snippetOf, type Entry } from './wallSearch';

export function WallSearchScreen({ route }: ScreenProps<'WallSearch'>): ReactNode {
  return (
    <WithGroup groupId={route.params.groupId}>{(group) => <WallSearch group={group} />}</WithGroup>
  );
}

function WallSearch({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation(['wall', 'comments']);
  const { navigate } = useNavigation();
  const personOf = usePersonIn(group);
  const { published } = useAccountState((state) => selectFeed(state, group.id));
  const comments = useAllRecords('comments');
  const materials = useRecordsByKey('materials');
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const searching = query.length >= minLength.search;

  const titleOf = useCallback((id: string) => materials[id]?.title, [materials]);
  const entries = useMemo(
    () => [
      ...published,
      ...comments.filter(({ groupId }) => groupId === group.id).sort(newestFirst),
    ],
    [published, comments, group.id],
  );
  const found = useMemo(
    () => (searching ? searchWall(entries, query, titleOf) : []),
    [searching, entries, query, titleOf],
  );

  function renderEntry(entry: Entry): ReactElement {
    const { text, start, end } = snippetOf(entry, query, titleOf);
    const isComment = 'postId' in entry;
    const place = isComment ? { postId: entry.postId, commentId: entry.id } : { postId: entry.id };
    const what = isComment
      ? t('comments:by', { name: personOf(entry.authorId).label })
      : t('post.title');
    return (
      <Touchable className="gap-1 rounded-2xl bg-card p-4" onPress={() => navigate('Post', place)}>
        <Text variant="caption" tone="muted">
          {what} · <Ago when={entry.createdAt} />
        </Text>
        <Text numberOfLines={4}>
          {text.slice(0, start)}
          <Text weight="semibold" tone="accent">
            {text.slice(start, end)}
          </Text>
          {text.slice(end)}
        </Text>
      </Touchable>
    );
  }

  return (
    <Screen scroll={false} title={t('search.title')} subline={group.name}>
      <Column className="pb-2">
        <SearchField
          autoFocus
          label={t('search.title')}
          hint={searching ? t('search.results', { count: found.length }) : t('search.hint')}
          maxLength={maxLength.search}
          value={typed}
          onChange={setTyped}
        />
      </Column>
      <List
        gap={8}
        data={found}
        keyExtractor={({ id }) => id}
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => renderEntry(item)}
        ListEmptyComponent={
          searching ? (
            <EmptyState icon="search" title={t('search.none')} message={t('search.noneMessage')} />
          ) : null
        }
      />
    </Screen>
  );
}
