import type { ReactNode } from 'react';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Box } from './primitives';
import { Text } from './Text';
import type { Tone } from './tones';

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  /** Further buttons. */
  children?: ReactNode;
}

/** Stands where content is missing, and says what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  children,
}: Props): ReactNode {
  return (
    <Box className="items-center gap-2 rounded-2xl bg-card px-6 py-9">
      <Icon name={icon} size={56} tone={tone} />
      <Text role="heading" aria-level={2} variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="max-w-[420px] text-center">
          {message}
        </Text>
      ) : null}
      {action || children ? (
        <Box className="mt-4 w-full max-w-[280px] gap-2">
          {action && <Button {...action} />}
          {children}
        </Box>
      ) : null}
    </Box>
  );
}
