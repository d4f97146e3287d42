import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type Action } from '../ui';
import { useQuestion } from './confirm';
import { DialogButtons, DialogCard, DialogWindow, type DialogCardProps } from './DialogFrame';

interface Props extends Omit<DialogCardProps, 'children'> {
  /** The main button. Cancel stands beside it; without it there is only Close. */
  action?: Action & { busy?: boolean; disabled?: boolean };
  children?: ReactNode;
}

/**
 * A dialog, open while it is mounted and its screen is in front. A question asked meanwhile takes
 * its place until answered.
 */
export function Dialog(props: Props): ReactNode {
  return useIsFocused() && <OpenDialog {...props} />;
}

function OpenDialog({ action, children, ...frame }: Props): ReactNode {
  const { t } = useTranslation();
  const question = useQuestion();
  return (
    <DialogWindow {...(question ?? frame)}>
      <DialogCard {...frame} hidden={question !== undefined}>
        {children}
        <DialogButtons>
          <Button
            variant="secondary"
            label={t(action ? 'cancel' : 'close')}
            onPress={frame.onClose}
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
