import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button, Card, Text } from '@/components/ui';
import { selectRecord, useAccountState, type AccountState, type OutboxEntry } from '@/data';
import { copyWords, DeliveryLine } from '@/features/conversation';

function selectStranded(state: AccountState): OutboxEntry[] {
  return state.outbox.filter(({ preview }) =>
    preview?.comments?.some(
      ({ postId, groupId }) => !selectRecord(state, 'posts', postId, groupId),
    ),
  );
}

/** Unsent comments whose post is gone, and which no thread can show. */
export function StrandedComments(): ReactNode {
  const { t } = useTranslation('comments');
  return useAccountState(selectStranded, shallowEqual).map((delivery) => {
    const body = delivery.preview?.comments?.[0]?.body ?? '';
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
