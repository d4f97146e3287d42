import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Box,
  Button,
  Card,
  Icon,
  IconButton,
  RoundIcon,
  Text,
  type IconName,
} from '@/components/ui';
import { defineLocal, useDevice, usePreference } from '@/data';
import { attempt } from '@/features/errors';
import { promptToInstall, useInstallMethod, type InstallMethod } from '@/platform/homeScreen';

const installHint = defineLocal<true>('installHint');

/** For the Library, before any book is downloaded: on iOS, the installed app starts empty. */
export function InstallHint(): ReactNode {
  const { preferences } = useDevice();
  const method = useInstallMethod();
  if (usePreference(installHint, 'dismissed') || !method) return null;
  const dismiss = (): unknown => attempt(preferences.set(installHint, 'dismissed', true));
  return (
    <Box className="pb-4">
      <InstallCard method={method} onDismiss={dismiss} />
    </Box>
  );
}

export function InstallSettings(): ReactNode {
  const method = useInstallMethod();
  return method && <InstallCard method={method} />;
}

interface Props {
  method: InstallMethod;
  onDismiss?: () => unknown;
}

function InstallCard({ method, onDismiss }: Props): ReactNode {
  const { t } = useTranslation('install');
  return (
    <Card>
      <Box className="flex-row items-center gap-3">
        <RoundIcon name="phone-portrait" />
        <Text role="heading" aria-level={2} weight="semibold" className="flex-1">
          {t('title')}
        </Text>
        {onDismiss && (
          <IconButton
            variant="plain"
            icon="close"
            label={t('dismiss')}
            onPress={onDismiss}
            className="-my-1 -mr-2.5"
          />
        )}
      </Box>
      <Text variant="label" weight="regular" tone="muted">
        {t(method === 'share' ? 'share.why' : 'why')}
      </Text>
      {method === 'prompt' ? (
        <Button compact label={t('install')} onPress={() => attempt(promptToInstall())} />
      ) : (
        <>
          <Step
            icon={method === 'share' ? 'share-outline' : 'ellipsis-vertical'}
            text={t(`${method}.open`)}
          />
          <Step icon="add-circle-outline" text={t(`${method}.add`)} />
          {method === 'share' && <Step icon="log-in-outline" text={t('share.signIn')} />}
        </>
      )}
    </Card>
  );
}

function Step({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Box className="flex-row items-center gap-3">
      <Box className="w-9 items-center">
        <Icon name={icon} size={20} tone="accent" />
      </Box>
      <Text variant="label" className="flex-1">
        {text}
      </Text>
    </Box>
  );
}
