import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGoBack } from '@/components/navigation';
import { Button, EmptyState, ScreenFrame } from '@/components/ui';
import { reloadApp } from '@/platform/offlineCopy';

const icons = {
  crash: 'bandage',
  otherTab: 'browsers',
  cannotStart: 'server',
  notLoaded: 'cloud-offline',
} as const;

interface Props {
  kind?: keyof typeof icons;
  retry?: () => void;
  children?: ReactNode;
}

/** Takes the place of a screen, or of the whole app, that cannot be shown. */
export function Failure({ kind = 'crash', retry, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFrame header={null} width="form">
      <View className="grow justify-center">
        <EmptyState
          icon={icons[kind]}
          title={t(`${kind}.title`)}
          message={t(`${kind}.message`)}
          action={retry && { label: t('retry'), onPress: retry }}
        >
          {children}
          {/* An installed web app has no reload button but this. */}
          {reloadApp && <Button variant="plain" label={t('reload')} onPress={reloadApp} />}
        </EmptyState>
      </View>
    </ScreenFrame>
  );
}

export function ScreenFailure({ retry }: Pick<Props, 'retry'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Failure retry={retry}>
      <Button variant="secondary" label={t('back')} onPress={useGoBack()} />
    </Failure>
  );
}
