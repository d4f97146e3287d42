import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/modals';
import { Switch, type IconName } from '@/components/ui';
import { useAccount, useDevice, useStaysSignedIn, type Account } from '@/data';
import { toastError } from '@/features/errors';

interface Props {
  value: boolean;
  onChange: (value: boolean) => unknown;
  icon?: IconName;
}

/** Shown only where there is a choice: in a desktop browser. */
export function StaySignedInSwitch(props: Props): ReactNode {
  const { t } = useTranslation('auth');
  if (!useDevice().asksToStaySignedIn) return null;
  return <Switch label={t('stay.label')} detail={t('stay.detail')} {...props} />;
}

const alreadyAsked = new WeakSet<Account>();

/** For when a book is downloaded: signing in again takes a connection. Asks once. */
export function useOfferToStaySignedIn(): () => Promise<void> {
  const { t } = useTranslation('auth');
  const { setStaySignedIn } = useDevice();
  const account = useAccount();
  const stays = useStaysSignedIn();
  return async () => {
    if (stays || alreadyAsked.has(account)) return;
    alreadyAsked.add(account);
    const agreed = await confirm({
      icon: 'desktop',
      title: t('stay.question'),
      message: t('stay.offer'),
      confirmLabel: t('stay.accept'),
      cancelLabel: t('stay.decline'),
    });
    if (agreed) await setStaySignedIn(true).catch(toastError);
  };
}
