import { memo, type ComponentProps, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { IconButton } from '@/components/ui';

const MemoisedButton = memo(IconButton);

type Props = ComponentProps<typeof IconButton> & { onPress: () => unknown };

/** The bars render at every turn. Their buttons do so only when their look changes. */
export function BarButton({ onPress, ...props }: Props): ReactNode {
  return <MemoisedButton {...props} onPress={useLatestCallback(onPress)} />;
}
