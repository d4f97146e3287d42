import { Children, isValidElement, type ReactNode } from 'react';
import { classes } from './classes';
import { Icon, RoundIcon, type IconName } from './Icon';
import { Box } from './primitives';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFirstRows } from './useFirstRows';

interface ContentProps {
  label: string;
  detail?: string;
  icon?: IconName;
  /** In place of the icon: an avatar, say. */
  leading?: ReactNode;
  destructive?: boolean;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

function Captioned({ detail, children }: Pick<ContentProps, 'detail' | 'children'>): ReactNode {
  return (
    <Box className="flex-1">
      {children}
      {detail ? (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      ) : null}
    </Box>
  );
}

export function RowContent({
  label,
  detail,
  icon,
  leading,
  destructive,
  children,
}: ContentProps): ReactNode {
  return (
    <Box className="min-h-[52px] flex-row items-center gap-3 py-2.5">
      {icon ? <RoundIcon name={icon} tone={destructive ? 'onDanger' : 'onAccent'} /> : leading}
      <Captioned detail={detail}>
        <Text weight="medium" tone={destructive ? 'danger' : 'default'} className="text-left">
          {label}
        </Text>
      </Captioned>
      {children}
    </Box>
  );
}

interface RowProps extends ContentProps {
  onPress?: () => unknown;
  disabled?: boolean;
}

/** A settings row. With `onPress` it is a button, and ends in a chevron unless it has children. */
export function Row({ onPress, disabled, children, ...content }: RowProps): ReactNode {
  if (!onPress) return <RowContent {...content}>{children}</RowContent>;
  return (
    <Touchable onPress={onPress} disabled={disabled}>
      <RowContent {...content}>
        {children ?? <Icon name="chevron-forward" size={18} tone="muted" />}
      </RowContent>
    </Touchable>
  );
}

/** Rows in one card, with hairlines between them. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const rows = useFirstRows(Children.toArray(children).filter(isValidElement), 10);
  return (
    <Box className="gap-2">
      {title ? <SectionTitle title={title} /> : null}
      <Box className="rounded-2xl bg-card px-4 py-0.5">
        {rows.map((row, index) => (
          <Box key={row.key} className={classes(index > 0 && 'border-t border-hairline')}>
            {row}
          </Box>
        ))}
      </Box>
    </Box>
  );
}

interface SectionTitleProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  children?: ReactNode;
}

export function SectionTitle({ title, detail, leading, children }: SectionTitleProps): ReactNode {
  return (
    <Box className="flex-row items-center gap-2 pt-2">
      {leading}
      <Captioned detail={detail}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
      </Captioned>
      {children}
    </Box>
  );
}
