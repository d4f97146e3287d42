import { joinLink, type Group } from '@textbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/modals';
import { Box, Button, Card, Notice, QrCode, Text, toast } from '@/components/ui';
import { useAccount } from '@/data';
import { copyText } from '@/platform/clipboard';
import { canShareText, shareText } from '@/platform/shareText';

/** The code, large enough to hold up to a class. Only a group's teacher has it. */
export function JoinCode({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation('groups');
  const { server } = useAccount();
  const [showsQr, setShowsQr] = useState(false);
  const { name, joinCode: code, archived, closed } = group;
  if (!code || archived) return null;
  if (closed) return <Notice tone="muted" icon="lock-closed" message={t('closed.notice')} />;
  const link = joinLink(server, code);

  const copy = async (text: string, done: string): Promise<void> => {
    if (await copyText(text)) toast.success(done);
  };
  const share = (): Promise<void> =>
    shareText(t('code.invitation', { name, code, link })).catch(() =>
      toast.error(t('code.shareFailed')),
    );
  const button = { compact: true, variant: 'secondary', className: 'grow' } as const;

  return (
    <Card>
      <Box className="items-center gap-1 py-1">
        <Text variant="overline" tone="muted">
          {t('code.title')}
        </Text>
        <Text variant="code" tone="accent" selectable>
          {code}
        </Text>
        <Text variant="caption" tone="muted" className="text-center">
          {t('code.hint')}
        </Text>
      </Box>
      <Box className="flex-row flex-wrap gap-2">
        <Button
          {...button}
          icon="copy-outline"
          label={t('code.copy')}
          onPress={() => copy(code, t('code.copied'))}
        />
        <Button
          {...button}
          icon="link-outline"
          label={t('code.copyLink')}
          onPress={() => copy(link, t('code.linkCopied'))}
        />
        <Button
          {...button}
          icon="qr-code-outline"
          label={t('code.qr')}
          onPress={() => setShowsQr(true)}
        />
        {canShareText && (
          <Button {...button} icon="share-outline" label={t('code.share')} onPress={share} />
        )}
      </Box>
      {showsQr && (
        <Dialog title={name} message={t('code.qrHint')} onClose={() => setShowsQr(false)}>
          <QrCode text={link} label={t('code.qr')} />
          <Text variant="code" tone="accent" className="text-center">
            {code}
          </Text>
        </Dialog>
      )}
    </Card>
  );
}
