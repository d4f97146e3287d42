import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/modals';
import { Row, Spinner, Text, toast } from '@/components/ui';
import { useAccount } from '@/data';
import { toastError } from '@/features/errors';
import { copyText } from '@/platform/clipboard';

/** The code is fetched each time, so that no device keeps it. */
export function TeacherCodeRow(): ReactNode {
  const { t } = useTranslation(['settings', 'auth']);
  const { call } = useAccount();
  const [code, setCode] = useState<string>();
  const [busy, setBusy] = useState(false);
  const close = (): void => setCode(undefined);

  async function show(): Promise<void> {
    setBusy(true);
    await call('getTeacherCode', {}).then(({ teacherCode }) => setCode(teacherCode), toastError);
    setBusy(false);
  }

  async function copy(text: string): Promise<void> {
    if (!(await copyText(text))) return;
    close();
    toast.success(t('teacherCode.copied'));
  }

  return (
    <>
      <Row
        icon="school"
        label={t('auth:teacherCode')}
        detail={t('teacherCode.detail')}
        disabled={busy}
        onPress={show}
      >
        {busy ? <Spinner /> : undefined}
      </Row>
      {code && (
        <Dialog
          icon="school"
          title={t('auth:teacherCode')}
          message={t('teacherCode.message')}
          action={{ label: t('teacherCode.copy'), onPress: () => copy(code) }}
          onClose={close}
        >
          <Text selectable variant="code" className="text-center">
            {code}
          </Text>
        </Dialog>
      )}
    </>
  );
}
