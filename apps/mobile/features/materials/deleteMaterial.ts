import type { Material } from '@textbook/contract';
import { confirm } from '@/components/modals';
import { toast } from '@/components/ui';
import type { Account } from '@/data';
import { attempt } from '@/features/errors';
import { i18n } from '@/locales';

/** Asks first, and resolves to whether it was deleted. */
export async function deleteMaterial(account: Account, { id, title }: Material): Promise<boolean> {
  const confirmed = await confirm({
    title: i18n.t('library:material.deleteTitle', { title }),
    message: i18n.t('library:material.deleteMessage'),
    confirmLabel: i18n.t('delete'),
    icon: 'trash',
    destructive: true,
  });
  const deleted = confirmed && (await attempt(account.call('deleteMaterial', { params: { id } })));
  if (deleted) toast.success(i18n.t('library:material.deleted'));
  return deleted;
}
