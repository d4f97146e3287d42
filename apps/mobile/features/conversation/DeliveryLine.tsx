import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/modals';
import { Box, Button, Icon, Text } from '@/components/ui';
import { useAccount, type OutboxEntry } from '@/data';
import { attempt } from '@/features/errors';

interface Props {
  /** From `useDelivery`. Once the server has the text there is none, and nothing is shown. */
  delivery: OutboxEntry | undefined;
  /** Puts a refused text back in its box. The queued copy is then discarded. */
  onEdit?: () => unknown;
}

/** Says what has become of something the user sent, and what they can do about it. */
export function DeliveryLine({ delivery, onEdit }: Props): ReactNode {
  const { t } = useTranslation(['conversation', 'common', 'errors']);
  const { outbox } = useAccount();
  if (!delivery) return null;
  const { id, state, refusal } = delivery;

  if (state === 'sending') {
    return (
      <Box role="status" className="flex-row items-center gap-1 py-0.5">
        <Icon name="time-outline" size={14} tone="muted" />
        <Text variant="caption" tone="muted" className="shrink">
          {t('common:sending')}
          {refusal && ` ${t(`errors:api.${refusal}`)}`}
        </Text>
      </Box>
    );
  }

  async function discard(): Promise<void> {
    const question = { title: t('discardTitle'), message: t('discardMessage') };
    if (await confirm({ ...question, confirmLabel: t('discard'), destructive: true })) {
      await attempt(outbox.discard(id));
    }
  }

  const link = { compact: true, variant: 'plain' } as const;
  return (
    <Box role="alert" className="shrink">
      {refusal && (
        <Text variant="label" tone="danger" className="pt-1">
          {t('refused', { reason: t(`errors:api.${refusal}`) })}
        </Text>
      )}
      <Box className="-mx-3.5 flex-row flex-wrap">
        <Button
          {...link}
          tone={refusal ? 'accent' : 'danger'}
          label={t(refusal ? 'common:retry' : 'common:notSent')}
          onPress={() => attempt(outbox.retry(id))}
        />
        {refusal && onEdit && (
          <Button
            {...link}
            label={t('common:edit')}
            onPress={async () => {
              await onEdit();
              await outbox.discard(id);
            }}
          />
        )}
        <Button {...link} tone="muted" label={t('discard')} onPress={discard} />
      </Box>
    </Box>
  );
}
