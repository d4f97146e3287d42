import { memo, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { classes, useIsWide } from '@/components/ui';

/** Can be put out of sight and reach without losing its layout or how far it has scrolled. */
function Veiled({ veiled, className, ...props }: ViewProps & { veiled: boolean }): ReactNode {
  return (
    <View
      // Flattening would move the native views inside it to another parent.
      collapsable={false}
      aria-hidden={veiled}
      pointerEvents={veiled ? 'none' : 'auto'}
      className={classes(className, veiled && 'opacity-0 web:invisible')}
      {...props}
    />
  );
}

/** Like `Veiled`, but while out of sight it does not render again for its parent's sake. */
export const Resting = memo(Veiled, (before, now) => before.veiled && now.veiled);

/** Beside the page on a wide screen, and over it on a narrow one. */
export function Pane({ open, children }: { open: boolean; children: ReactNode }): ReactNode {
  const wide = useIsWide();
  return (
    <Veiled
      veiled={!open}
      className={classes(
        'bg-page',
        wide ? 'w-[380px] border-l border-hairline' : 'left-0',
        !(wide && open) && 'absolute inset-y-0 right-0',
      )}
    >
      {children}
    </Veiled>
  );
}
