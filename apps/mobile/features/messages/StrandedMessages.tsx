import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Box } from '@/components/ui';
import { selectRecord, useAccountState, type AccountState, type OutboxEntry } from '@/data';
import { StrandedText } from '@/features/conversation';

const selectUnsent = ({ outbox }: AccountState): OutboxEntry[] =>
  outbox.filter(({ route, state }) => route === 'sendMessage' && state !== 'sending');

export const useHasUnsentMessages = (): boolean =>
  useAccountState((state) => selectUnsent(state).length > 0);

/** Unsent messages whose thread is gone, as after a restore of the server. */
export function StrandedMessages(): ReactNode {
  const { t } = useTranslation('messages');
  const stranded = useAccountState(
    (state) => selectUnsent(state).filter(({ lane }) => !selectRecord(state, 'threads', lane)),
    shallowEqual,
  );
  return stranded.map((delivery) => (
    <Box key={delivery.id} className="pb-2">
      <StrandedText
        title={t('stranded')}
        text={delivery.preview?.messages?.[0]?.body ?? ''}
        delivery={delivery}
      />
    </Box>
  ));
}
