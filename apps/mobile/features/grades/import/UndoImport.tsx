import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Button, Icon, IconButton, Text, toast } from '@/components/ui';
import { useAccount, useLocal } from '@/data';
import { attempt } from '@/features/errors';
import { lastImports, undoImport } from './importing';

/** Stays until it is closed, since a wrong column shows only once the marks have been looked over. */
export function UndoImport({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation(['sheets', 'common']);
  const account = useAccount();
  const last = useLocal(lastImports, groupId);
  const [busy, setBusy] = useState(false);
  if (!last) return null;

  async function undo(): Promise<void> {
    setBusy(true);
    if (await attempt(undoImport(account, groupId))) toast.info(t('undone'));
    setBusy(false);
  }

  const count = last.changes.length;
  return (
    <Box role="status" className="flex-row items-center gap-2 rounded-xl bg-success/15 pl-3">
      <Icon name="checkmark-circle" size={20} tone="success" />
      <Text variant="label" weight="regular" className="flex-1 py-2">
        {count > 0 ? t('imported', { count }) : t('added', { count: last.createdIds.length })}
      </Text>
      <Button
        compact
        variant="plain"
        tone="default"
        label={t('common:undo')}
        busy={busy}
        onPress={undo}
      />
      <IconButton
        variant="plain"
        icon="close"
        label={t('common:dismiss')}
        onPress={() => account.local.set(lastImports, groupId, undefined)}
      />
    </Box>
  );
}
