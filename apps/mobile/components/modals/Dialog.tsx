import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type Action } from '../ui';
import { ConfirmHost } from './confirm';
import { DialogButtons, DialogFrame, type DialogFrameProps } from './DialogFrame';

interface Props extends Omit<DialogFrameProps, 'children'> {
  /** The main button. Cancel stands beside it; without it there is only Close. */
  action?: Action & { busy?: boolean; disabled?: boolean };
  children?: ReactNode;
}

/** A dialog, open for as long as it is mounted. */
export function Dialog({ action, children, ...frame }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <DialogFrame {...frame}>
      {children}
      <DialogButtons>
        <Button
          variant="secondary"
          label={t(action ? 'cancel' : 'close')}
          onPress={frame.onClose}
          className="grow"
        />
        {action && (
          <Button variant={frame.destructive ? 'danger' : 'primary'} className="grow" {...action} />
        )}
      </DialogButtons>
      <ConfirmHost />
    </DialogFrame>
  );
}
