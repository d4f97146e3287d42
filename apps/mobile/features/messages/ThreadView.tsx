import { maxLength, type Thread } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/components/navigation';
import { Column, EmptyState, Loading, Notice, Screen, Text } from '@/components/ui';
import {
  useAccount,
  useLocal,
  useRecord,
  useRecordsByKey,
  useSync,
  useThreadIsWhole,
} from '@/data';
import { MessageBox } from '@/features/conversation';
import { AfterFirstFetch, toastError } from '@/features/errors';
import { usePartner } from '@/features/people';
import { sendMessage } from './actions';
import { drafts, summaryOf, useContacts, useKnowsAllContacts } from './state';
import { Transcript } from './Transcript';
import { useReading } from './useReading';

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactNode {
  const { threadId } = route.params;
  return <ThreadView key={threadId} threadId={threadId} />;
}

export function ThreadView({ threadId, inPane }: { threadId: string; inPane?: true }): ReactNode {
  const { t } = useTranslation('messages');
  const thread = useRecord('threads', threadId);
  const connecting = useSync().status === 'connecting';
  const onBack = inPane ? null : undefined;
  // Reading half a thread would mark as read what has not yet arrived.
  const whole = useThreadIsWhole(threadId);
  if (thread && whole) return <Conversation thread={thread} onBack={onBack} />;
  return (
    <Screen title={t('title')} onBack={onBack}>
      <AfterFirstFetch of="own">
        {connecting || thread ? (
          <Loading />
        ) : (
          <EmptyState
            icon="chatbubbles-outline"
            title={t('missing.title')}
            message={t('missing.message')}
          />
        )}
      </AfterFirstFetch>
    </Screen>
  );
}

function Conversation({ thread, onBack }: { thread: Thread; onBack?: null }): ReactNode {
  const { t } = useTranslation('messages');
  const { userId } = useAccount();
  const partner = usePartner(thread);
  const name = partner.label;
  const contact = useContacts().get(partner.id);
  // If the device cannot tell, the user may write and the server decides.
  const canWrite = (!useKnowsAllContacts() && !partner.deleted) || contact !== undefined;
  const { last, unread } = summaryOf(thread, useRecordsByKey('messages', thread.id), userId);
  const reading = useReading(thread.id, unread);

  return (
    <Screen
      title={partner.name}
      subline={[partner.hint, ...(contact?.groups ?? [])].filter(Boolean).join(' · ')}
      onBack={onBack}
      scroll={false}
      footer={canWrite ? <Composer threadId={thread.id} /> : <ReadOnly threadId={thread.id} />}
    >
      {last ? (
        <Transcript
          threadId={thread.id}
          unread={unread}
          {...reading}
          partnerName={name}
          canWrite={canWrite}
        />
      ) : (
        canWrite && (
          <Column>
            <EmptyState
              icon="lock-closed-outline"
              title={t('start.title', { name })}
              message={t('start.message')}
            />
          </Column>
        )
      )}
    </Screen>
  );
}

function Composer({ threadId }: { threadId: string }): ReactNode {
  const { t } = useTranslation('messages');
  const account = useAccount();
  return (
    <MessageBox
      label={t('field')}
      limit={maxLength.message}
      value={useLocal(drafts, threadId) ?? ''}
      onChange={(text) =>
        void account.local.set(drafts, threadId, text || undefined).catch(toastError)
      }
      onSend={(text) => void sendMessage(account, threadId, text).catch(toastError)}
    />
  );
}

function ReadOnly({ threadId }: { threadId: string }): ReactNode {
  const { t } = useTranslation('messages');
  const text = useLocal(drafts, threadId);
  return (
    <>
      {text ? (
        <Text selectable variant="label" weight="regular" tone="muted" numberOfLines={4}>
          {t('draft', { text })}
        </Text>
      ) : null}
      <Notice tone="muted" icon="lock-closed" message={t('readOnly')} />
    </>
  );
}
