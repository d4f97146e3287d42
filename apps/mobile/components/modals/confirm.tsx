import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type IconName } from '../ui';
import { DialogButtons, DialogFrame } from './DialogFrame';
import { createHosts } from './hosts';

interface Question {
  title: string;
  message?: string;
  /** Names the act, as in "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  destructive?: boolean;
}

const hosts = createHosts<Question & { resolve: (confirmed: boolean) => void }>();

/** Asks in a dialog, and resolves to whether the user agreed. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => hosts.show({ ...question, resolve }));
}

/** One sits at the root, and one in each dialog, since iOS shows a second modal only from within the first. */
export function ConfirmHost(): ReactNode {
  const { t } = useTranslation();
  const [request, clear] = hosts.useRequest();
  if (!request) return null;

  const { confirmLabel, cancelLabel = t('cancel'), resolve, ...frame } = request;
  const answer = (confirmed: boolean) => (): void => {
    clear();
    resolve(confirmed);
  };
  return (
    <DialogFrame
      {...frame}
      icon={frame.icon ?? (frame.destructive ? 'warning' : 'help')}
      onClose={answer(false)}
    >
      <DialogButtons>
        <Button variant="secondary" label={cancelLabel} onPress={answer(false)} className="grow" />
        <Button
          variant={frame.destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={answer(true)}
          className="grow"
        />
      </DialogButtons>
    </DialogFrame>
  );
}
