import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/modals';
import { Button, TextField } from '@/components/ui';
import { useDevice, useServer } from '@/data';
import { toastError, useRequest } from '@/features/errors';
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
  const { phase, run } = useRequest({ stoppable: true });

  async function save(): Promise<void> {
    const address = readServerAddress(typed);
    if ('problem' in address) return setProblem(address.problem);
    if (visitServer) return visitServer(address.origin);
    await run(
      async ({ signal, commit }) => {
        if (!(await device.answersAt(address.origin)) || signal.aborted) return false;
        commit();
        await device.setServer(address.origin);
        return true;
      },
      (saved) => (saved ? onClose() : setProblem('unreachable')),
    ).catch(toastError);
  }

  return (
    <Dialog
      icon="server"
      title={t('server.title')}
      message={t('server.message')}
      action={{ label: t('common:save'), onPress: save, busy: phase !== 'idle' }}
      stoppable={phase === 'stoppable'}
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
