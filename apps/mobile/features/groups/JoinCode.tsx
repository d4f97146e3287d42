import type { Group } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Text, toast } from '@/components/ui';
import { copyText } from '@/platform/clipboard';
import { canShareText, shareText } from '@/platform/shareText';

/** The code, large enough to hold up to a class. Only a group's teacher has it. */
export function JoinCode({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation('groups');
  const { name, joinCode: code, archived } = group;
  if (!code || archived) return null;

  const copy = async (): Promise<void> => {
    if (await copyText(code)) toast.success(t('code.copied'));
  };
  const share = (): Promise<void> =>
    shareText(t('code.invitation', { name, code })).catch(() => toast.error(t('code.shareFailed')));
  const button = { compact: true, variant: 'secondary', className: 'grow' } as const;

  return (
    <Card>
      <View className="items-center gap-1 py-1">
        <Text variant="overline" tone="muted">
          {t('code.title')}
        </Text>
        <Text variant="code" tone="accent" selectable>
          {code}
        </Text>
        <Text variant="caption" tone="muted" className="text-center">
          {t('code.hint')}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button {...button} icon="copy-outline" label={t('code.copy')} onPress={copy} />
        {canShareText && (
          <Button {...button} icon="share-outline" label={t('code.share')} onPress={share} />
        )}
      </View>
    </Card>
  );
}
