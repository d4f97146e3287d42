import type { ReactNode } from 'react';
import { classes } from './classes';
import type { IconName } from './Icon';
import { Box } from './primitives';
import { RowContent } from './Rows';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** A labelled switch. The whole row toggles it. */
export function Switch({ value, onChange, disabled, ...content }: Props): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={content.label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <RowContent {...content}>
        <Box
          className={classes(
            'h-[30px] w-[50px] justify-center rounded-full px-[3px]',
            value ? 'items-end bg-accent' : 'items-start bg-muted/60',
          )}
        >
          <Box className="size-6 rounded-full bg-white" />
        </Box>
      </RowContent>
    </Touchable>
  );
}
