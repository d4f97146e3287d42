import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { classes } from './classes';
import type { Action } from './EmptyState';
import { Icon, type IconName } from './Icon';
import { Box } from './primitives';
import { Text } from './Text';
import { tones } from './tones';

export const statusIcons = {
  muted: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  caution: 'warning',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

interface Props {
  /** Without one nothing is shown, so an error that may be absent can be passed as it is. */
  message: string | null | undefined;
  title?: string;
  tone?: keyof typeof statusIcons;
  icon?: IconName;
  action?: Action;
}

/** A message that stays in the flow of a screen. */
export function Notice({ message, title, tone = 'accent', icon, action }: Props): ReactNode {
  if (!message) return null;
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={classes('flex-row gap-2.5 rounded-xl p-3', tones[tone].wash)}
    >
      <Icon name={icon ?? statusIcons[tone]} size={20} tone={tone} />
      <Box className="flex-1 items-start gap-0.5">
        {title ? (
          <Text variant="label" weight="semibold">
            {title}
          </Text>
        ) : null}
        <Text variant="label" weight="regular">
          {message}
        </Text>
        {action && <Button compact variant="plain" className="-mb-2 -ml-3.5" {...action} />}
      </Box>
    </View>
  );
}
