import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type IconName } from '../ui';
import { DialogButtons, DialogCard, DialogWindow, type DialogCardProps } from './DialogFrame';
import { createHosts } from './hosts';
import { takeFocus } from './takeFocus';

export interface Question {
  title: string;
  message?: string;
  /** Names the act, as in "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  destructive?: boolean;
}

const hosts = createHosts<Question & { resolve: (confirmed: boolean) => void }>();

let decline: (() => void) | undefined;

/** Asks in a dialog, and resolves to whether the user agreed. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    decline = () => resolve(false);
    hosts.show({ ...question, resolve });
  });
}

export function withdrawQuestion(): void {
  hosts.clear();
  decline?.();
}

/** Makes the caller the one that shows questions, and gives the card of the present one. */
export function useQuestion(): DialogCardProps | undefined {
  const { t } = useTranslation();
  const [request, clear] = hosts.useRequest();
  if (!request) return undefined;

  const { confirmLabel, cancelLabel = t('cancel'), resolve, ...card } = request;
  const answer = (confirmed: boolean) => (): void => {
    clear();
    resolve(confirmed);
  };
  return {
    ...card,
    icon: card.icon ?? (card.destructive ? 'warning' : 'help'),
    onClose: answer(false),
    children: (
      <DialogButtons>
        <Button
          ref={takeFocus}
          variant="secondary"
          label={cancelLabel}
          onPress={answer(false)}
          className="grow"
        />
        <Button
          variant={card.destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={answer(true)}
          className="grow"
        />
      </DialogButtons>
    ),
  };
}

/** Shows the questions that are asked while no dialog is open. */
export function ConfirmHost(): ReactNode {
  const question = useQuestion();
  if (!question) return null;
  return (
    <DialogWindow {...question}>
      <DialogCard {...question} />
    </DialogWindow>
  );
}
