import type { Material } from '@textbook/contract';
import { confirm } from '@/components/modals';
import { toast } from '@/components/ui';
import type { Account } from '@/data';
import { attempt } from '@/features/errors';
import { i18n } from '@/locales';

/** Asks first. */
export async function deleteMaterial(account: Account, { id, title }: Material): Promise<void> {
  const confirmed = await confirm({
    title: i18n.t('library:material.deleteTitle', { title }),
    message: i18n.t('library:material.deleteMessage'),
    confirmLabel: i18n.t('delete'),
    icon: 'trash',
    destructive: true,
  });
  if (confirmed && (await attempt(account.call('deleteMaterial', { params: { id } })))) {
    toast.success(i18n.t('library:material.deleted'));
  }
}
