import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/modals';
import { Button, TextField } from '@/components/ui';
import { useDevice, useServer } from '@/data';
import { toastError } from '@/features/errors';
import { visitServer } from '@/platform/serverSite';
import { readServerAddress } from './serverAddress';

/** Shows which server the app signs in at, and changes it. A phone that has none is asked at once. */
export function ServerButton(): ReactNode {
  const { t } = useTranslation('auth');
  const server = useServer();
  const [editing, setEditing] = useState(server === '');
  const label = server ? t('server.current', { address: new URL(server).host }) : t('server.unset');
  return (
    <>
      <Button
        compact
        variant="plain"
        icon="server-outline"
        label={label}
        onPress={() => setEditing(true)}
        className="self-center"
      />
      {editing && <ServerDialog onClose={() => setEditing(false)} />}
    </>
  );
}

function ServerDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const device = useDevice();
  const [typed, setTyped] = useState(device.server());
  const [problem, setProblem] = useState<'invalid' | 'insecure' | 'unreachable'>();
  const [busy, setBusy] = useState(false);

  async function save(): Promise<void> {
    const address = readServerAddress(typed);
    if ('problem' in address) return setProblem(address.problem);
    if (visitServer) return visitServer(address.origin);
    setBusy(true);
    if (await device.answersAt(address.origin))
      await device.setServer(address.origin).then(onClose, toastError);
    else setProblem('unreachable');
    setBusy(false);
  }

  return (
    <Dialog
      icon="server"
      title={t('server.title')}
      message={t('server.message')}
      action={{ label: t('common:save'), onPress: save, busy }}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label={t('server.address')}
        placeholder="textbook.school.org"
        value={typed}
        onChange={(text) => {
          setTyped(text);
          setProblem(undefined);
        }}
        error={problem && t(`server.${problem}`)}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}
