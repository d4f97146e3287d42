import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button, Card, Text } from '@/components/ui';
import { useAccountState, type AccountState, type OutboxEntry } from '@/data';
import { copyWords, DeliveryLine } from '@/features/conversation';
import { isStranded, queuedComment } from './selectors';

function selectStranded(state: AccountState, groupId?: string): OutboxEntry[] {
  return state.outbox.filter((entry) => {
    const comment = queuedComment(entry);
    return comment && (!groupId || comment.groupId === groupId) && isStranded(state, comment);
  });
}

/** Unsent comments whose post is gone: one group's, or all. */
export function StrandedComments({ groupId }: { groupId?: string }): ReactNode {
  const { t } = useTranslation('comments');
  const stranded = useAccountState((state) => selectStranded(state, groupId), shallowEqual);
  return stranded.map((delivery) => {
    const body = queuedComment(delivery)?.body ?? '';
    return (
      <Card key={delivery.id}>
        <Text variant="overline" tone="muted">
          {t('stranded')}
        </Text>
        <Text selectable>{body}</Text>
        <View className="-mb-2 flex-row flex-wrap items-end justify-between gap-x-4">
          <DeliveryLine delivery={delivery} />
          <Button
            compact
            variant="secondary"
            className="mb-2"
            label={t('copy')}
            onPress={() => copyWords(body)}
          />
        </View>
      </Card>
    );
  });
}
