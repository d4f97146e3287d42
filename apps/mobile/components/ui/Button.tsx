import type { ReactNode } from 'react';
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

interface FaceProps extends Shared {
  variant: keyof typeof variants;
  tone: Tone;
  icon: IconName | undefined;
  iconSize: number;
  children?: ReactNode;
}

function Face(props: FaceProps): ReactNode {
  const { label, variant, tone, busy, disabled, icon, iconSize, className, children, ...rest } =
    props;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={classes(
        'items-center justify-center rounded-xl',
        variants[variant].ground,
        className,
      )}
      {...rest}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={iconSize} tone={tone} />}
      {children}
    </Touchable>
  );
}

export function Button({
  icon,
  variant = 'primary',
  tone = variants[variant].tone,
  compact,
  className,
  ...props
}: Shared & { icon?: IconName; compact?: boolean }): ReactNode {
  return (
    <Face
      {...{ icon, variant, tone, ...props }}
      iconSize={compact ? 18 : 20}
      className={classes(
        'max-w-full flex-row gap-2 py-2',
        compact ? 'min-h-11 px-3.5' : 'min-h-[52px] px-5',
        className,
      )}
    >
      <Text
        variant={compact ? 'label' : 'body'}
        weight="semibold"
        tone={tone}
        className="shrink text-center"
      >
        {props.label}
      </Text>
    </Face>
  );
}

/** A square button. Its label is for screen readers. */
export function IconButton({
  variant = 'secondary',
  tone = variant === 'plain' ? 'muted' : variants[variant].tone,
  className,
  ...props
}: Shared & { icon: IconName }): ReactNode {
  return (
    <Face
      {...{ variant, tone, ...props }}
      iconSize={23}
      className={classes('size-11', className)}
    />
  );
}
