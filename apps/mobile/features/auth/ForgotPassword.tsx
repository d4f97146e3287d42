import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/modals';
import { Button } from '@/components/ui';

/** The server sends no mail, so a person at the school resets a password. */
export function ForgotPassword({ onContact }: { onContact: () => void }): ReactNode {
  const { t } = useTranslation(['auth', 'help']);
  async function explain(): Promise<void> {
    const agreed = await confirm({
      icon: 'key',
      title: t('forgot.title'),
      message: t('forgot.message'),
      confirmLabel: t('help:contact.title'),
    });
    if (agreed) onContact();
  }
  return (
    <Button
      compact
      variant="plain"
      label={t('forgot.title')}
      onPress={explain}
      className="-my-2 self-end"
    />
  );
}
