import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button, IconButton } from './Button';
import type { IconName } from './Icon';
import { Box } from './primitives';
import { ScreenFrame, type FrameProps } from './ScreenFrame';
import { Text } from './Text';

export interface HeaderAction {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
}

/** Without an icon it shows its label, for an action that no icon explains. */
export type TabAction = Omit<HeaderAction, 'icon'> & { icon?: IconName };

interface Props extends FrameProps {
  title: string;
  subline?: ReactNode;
  /** The main one first. At most two fit beside Help on a small phone. */
  actions?: TabAction[];
}

/** The frame of a tab: a large title, and square buttons that end with Help. Only the main one has the accent. */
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
    <Box className="gap-0.5 pb-4 pt-5">
      <Box className="flex-row flex-wrap items-center justify-end gap-2">
        <Text role="heading" variant={cramped ? 'title' : 'display'} className="grow">
          {title}
        </Text>
        <Box className="flex-row gap-2">
          {[...actions, help].map(({ icon, ...action }, index) => {
            const variant = index === 0 && actions.length > 0 ? 'primary' : 'secondary';
            return icon ? (
              <IconButton key={action.label} {...{ icon, variant }} {...action} />
            ) : (
              <Button key={action.label} compact variant={variant} {...action} />
            );
          })}
        </Box>
      </Box>
      {subline ? (
        <Text tone="muted" numberOfLines={2}>
          {subline}
        </Text>
      ) : null}
    </Box>
  );
  return <ScreenFrame header={header} {...frame} />;
}
