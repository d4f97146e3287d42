import type { ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';
import { haptics } from '@/platform/haptics';
import { classes } from './classes';

export interface TouchableProps extends Omit<PressableProps, 'children' | 'onPress'> {
  onPress?: () => unknown;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of everything that can be pressed: a button role, a haptic tick and a pressed look. */
export function Touchable({ onPress, className, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={classes(
        props.disabled ? 'opacity-50' : 'web:hover:brightness-[1.04]',
        'active:opacity-60',
        className,
      )}
      onPress={() => {
        haptics.press();
        onPress?.();
      }}
      {...props}
    />
  );
}
