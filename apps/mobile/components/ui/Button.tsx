import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from './Badge';
import { classes } from './classes';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

const variants = {
  primary: { ground: 'bg-accent', tone: 'onAccent' },
  secondary: { ground: 'bg-field', tone: 'default' },
  danger: { ground: 'bg-danger', tone: 'onDanger' },
  plain: { ground: 'bg-transparent', tone: 'accent' },
} as const;

interface Shared extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof variants;
  /** Overrides the variant's colour of text and icon. */
  tone?: Tone;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

interface ButtonProps extends Shared {
  icon?: IconName;
  compact?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  tone = variants[variant].tone,
  compact,
  busy,
  disabled,
  className,
  ...props
}: ButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={classes(
        'flex-row items-center justify-center gap-2 rounded-xl py-2',
        compact ? 'min-h-11 px-3.5' : 'min-h-[52px] px-5',
        variants[variant].ground,
        className,
      )}
      {...props}
    >
      {busy ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} tone={tone} />
      )}
      <Text
        variant={compact ? 'label' : 'body'}
        weight="semibold"
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Shared {
  icon: IconName;
  badge?: number;
}

/** A square button. Its label is for screen readers. */
export function IconButton({
  label,
  icon,
  variant = 'secondary',
  tone = variant === 'plain' ? 'muted' : variants[variant].tone,
  badge = 0,
  busy,
  disabled,
  className,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={classes(
        'size-11 items-center justify-center rounded-xl',
        variants[variant].ground,
        className,
      )}
      {...props}
    >
      {busy ? <Spinner tone={tone} /> : <Icon name={icon} size={23} tone={tone} />}
      {badge > 0 && (
        <View className="absolute -right-1.5 -top-1.5">
          <Badge count={badge} tone="onDanger" />
        </View>
      )}
    </Touchable>
  );
}
