import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, type Action } from '../ui';
import { useQuestion } from './confirm';
import { DialogButtons, DialogCard, DialogWindow, type DialogCardProps } from './DialogFrame';

interface Props extends Omit<DialogCardProps, 'children'> {
  /** The main button. Cancel stands beside it; without it there is only Close. While busy, nothing closes the dialog. */
  action?: Action & { busy?: boolean; disabled?: boolean };
  /** The busy action stops when the dialog closes, so it may. */
  stoppable?: boolean;
  /** Asked before Cancel, Escape or Android's back button closes it. */
  mayClose?: () => Promise<boolean>;
  children?: ReactNode;
}

/**
 * A dialog, open while it is mounted and its screen is in front or its action is busy. A question
 * asked meanwhile takes its place until answered.
 */
export function Dialog(props: Props): ReactNode {
  return (useIsFocused() || props.action?.busy) && <OpenDialog {...props} />;
}

function OpenDialog({ action, stoppable, mayClose, onClose, children, ...card }: Props): ReactNode {
  const { t } = useTranslation();
  const question = useQuestion();
  const [refused, setRefused] = useState(false);
  if (refused && !action?.busy) setRefused(false);

  async function close(): Promise<void> {
    if (action?.busy && !stoppable) setRefused(true);
    else if (!mayClose || (await mayClose())) onClose();
  }

  const frame = { ...card, onClose: close };
  return (
    <DialogWindow {...(question ?? frame)}>
      <DialogCard {...frame} hidden={question !== undefined}>
        {children}
        <Notice message={refused ? t('request.unstoppable') : undefined} />
        <DialogButtons>
          <Button
            variant="secondary"
            label={t(action ? 'cancel' : 'close')}
            onPress={close}
            className="grow"
          />
          {action && (
            <Button
              variant={frame.destructive ? 'danger' : 'primary'}
              className="grow"
              {...action}
            />
          )}
        </DialogButtons>
      </DialogCard>
      {question && <DialogCard {...question} />}
    </DialogWindow>
  );
}
