import type { ReactNode } from 'react';
import { Dot } from './Badge';
import { classes } from './classes';
import { Box } from './primitives';
import type { BoxProps } from './primitives.types';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ className, ...props }: BoxProps): ReactNode {
  return <Box className={classes('gap-3 rounded-2xl bg-card p-4', className)} {...props} />;
}

interface ListCardProps extends Omit<TouchableProps, 'className'> {
  title: string;
  /** Sets the title in the book face. */
  book?: boolean;
  status?: string;
  statusTone?: Tone;
  detail?: string;
  leading?: ReactNode;
  /** Part of the card's press area: a ring, a badge or an icon. */
  trailing?: ReactNode;
  /** A control of its own at the far end, such as a menu button. */
  action?: ReactNode;
  /** Marks the card whose content fills the other pane. */
  selected?: boolean;
}

/** A row of a list: a status line with a dot, a bold title and an accent detail line. */
export function ListCard({
  title,
  book,
  status,
  statusTone = 'accent',
  detail,
  leading,
  trailing,
  action,
  selected,
  children,
  ...props
}: ListCardProps): ReactNode {
  return (
    <Box
      className={classes('flex-row items-center rounded-2xl', selected ? 'bg-field' : 'bg-card')}
    >
      <Touchable
        className={classes(
          'flex-1 flex-row items-center gap-3 rounded-2xl py-4 pl-4',
          !action && 'pr-4',
        )}
        {...props}
      >
        {leading}
        <Box className="flex-1 gap-1">
          {status ? (
            <Box className="flex-row items-center gap-2">
              <Dot tone={statusTone} />
              <Text variant="caption" tone="muted" className="shrink">
                {status}
              </Text>
            </Box>
          ) : null}
          <Text variant={book ? 'book' : 'heading'} numberOfLines={3} className="text-left">
            {title}
          </Text>
          {detail ? (
            <Text variant="label" tone="accent" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
          {children}
        </Box>
        {trailing}
      </Touchable>
      {action ? <Box className="pr-1">{action}</Box> : null}
    </Box>
  );
}
