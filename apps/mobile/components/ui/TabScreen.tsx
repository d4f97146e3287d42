import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from './Button';
import type { IconName } from './Icon';
import { ScreenFrame, type FrameProps } from './ScreenFrame';
import { Text } from './Text';

export interface HeaderAction {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
}

interface Props extends FrameProps {
  title: string;
  subline?: ReactNode;
  /** At most two fit beside Help on a small phone. */
  actions?: HeaderAction[];
}

/** The frame of a tab: a large title, and square accent buttons that end with Help. */
export function TabScreen({ title, subline, actions = [], ...frame }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cramped = useWindowDimensions().width < 360;
  const help: HeaderAction = {
    icon: 'help',
    label: t('help'),
    onPress: () => navigation.navigate('Help'),
  };

  const header = (
    <View className="gap-0.5 pb-4 pt-5">
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <Text role="heading" variant={cramped ? 'title' : 'display'} className="grow">
          {title}
        </Text>
        <View className="flex-row gap-2">
          {[...actions, help].map((action) => (
            <IconButton key={action.label} variant="primary" {...action} />
          ))}
        </View>
      </View>
      {subline ? (
        <Text tone="muted" numberOfLines={2}>
          {subline}
        </Text>
      ) : null}
    </View>
  );
  return <ScreenFrame header={header} {...frame} />;
}
