import { foldQuery } from '@textbook/book-text';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/components/navigation';
import {
  Avatar,
  Column,
  EmptyState,
  List,
  Row,
  Screen,
  SearchField,
  Spinner,
  Text,
} from '@/components/ui';
import { useCurrentRecordsAreWhole, useMe } from '@/data';
import { AfterFirstFetch } from '@/features/errors';
import { byName } from '@/locales/formats';
import type { Contact } from './contacts';
import { useContacts } from './state';
import { useStartThread } from './useOpenThread';

/** Up to this many people fit on a screen, and need no search. */
const FEW = 8;

function matches({ label, groups }: Contact, query: string): boolean {
  const text = foldQuery([label, ...groups].join(' '));
  return query.split(/\s+/).every((word) => text.includes(foldQuery(word)));
}

export function NewMessageScreen({ navigation }: ScreenProps<'NewMessage'>): ReactNode {
  const { t } = useTranslation('messages');
  const { role } = useMe();
  const contacts = useContacts();
  const whole = useCurrentRecordsAreWhole();
  const start = useStartThread({ replace: true });
  const [query, setQuery] = useState('');
  const [starting, setStarting] = useState<string>();
  const people = useMemo(
    () => [...contacts.values()].sort((a, b) => byName(a.name, b.name)),
    [contacts],
  );

  async function choose(id: string): Promise<void> {
    setStarting(id);
    await start(id);
    setStarting(undefined);
  }

  if (people.length === 0 || !whole) {
    return (
      <Screen title={t('newMessage')}>
        <AfterFirstFetch>
          <EmptyState
            icon="people-outline"
            title={t('people.nobody')}
            message={t(`people.empty.${role}`)}
            action={{
              label: t('people.toGroups'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Groups' }),
            }}
          />
        </AfterFirstFetch>
      </Screen>
    );
  }
  return (
    <Screen title={t('newMessage')} scroll={false}>
      {(people.length > FEW || query !== '') && (
        <Column className="pb-2">
          <SearchField label={t('people.search')} value={query} onChange={setQuery} />
        </Column>
      )}
      <List
        data={query ? people.filter((person) => matches(person, query)) : people}
        gap={0}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, name, hint, teaches, groups } }) => (
          <Row
            label={name}
            detail={[hint, teaches && t('people.teacher'), ...groups].filter(Boolean).join(' · ')}
            leading={<Avatar name={name} />}
            disabled={starting !== undefined}
            onPress={() => choose(id)}
          >
            {starting === id ? <Spinner /> : undefined}
          </Row>
        )}
        ListEmptyComponent={
          <Text tone="muted" className="py-6 text-center">
            {t('people.noMatch', { query: query.trim() })}
          </Text>
        }
      />
    </Screen>
  );
}
