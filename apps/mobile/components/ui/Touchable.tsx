import type { ReactNode, Ref } from 'react';
import { Platform, Pressable, type PressableProps, type View } from 'react-native';
import { haptics } from '@/platform/haptics';
import { classes } from './classes';
import { claimTap } from './doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'children' | 'onPress'> {
  onPress?: () => unknown;
  /** For a control that people tap in quick runs, such as Next page. Others ignore a double tap. */
  repeats?: boolean;
  children?: ReactNode;
  ref?: Ref<View>;
}

const TOGGLES = ['checkbox', 'combobox', 'radio', 'switch', 'tab'];

/** Browsers press only buttons with the space bar, and people expect it of these too. */
function pressOnSpace({ role, disabled }: PressableProps, press?: () => unknown): object {
  if (Platform.OS !== 'web' || disabled || !TOGGLES.includes(role ?? '')) return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      press?.();
    },
  };
}

/** The base of everything that can be pressed: a button role, a haptic tick and a pressed look. */
export function Touchable({ onPress, repeats, className, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={classes(
        props.disabled ? 'opacity-50' : 'web:hover:brightness-[0.97]',
        'active:opacity-60',
        className,
      )}
      onPress={() => {
        if (!repeats) claimTap();
        haptics.press();
        onPress?.();
      }}
      {...pressOnSpace(props, onPress)}
      {...props}
    />
  );
}
