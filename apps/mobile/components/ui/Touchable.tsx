import type { ReactNode, Ref } from 'react';
import { Platform, type View } from 'react-native';
import { haptics } from '@/platform/haptics';
import { classes } from './classes';
import { claimTap } from './doubleTap';
import { BasePressable } from './primitives';
import type { BasePressableProps } from './primitives.types';

export interface TouchableProps extends BasePressableProps {
  onPress?: () => unknown;
  /** For a control that people tap in quick runs, such as Next page. Others ignore a double tap. */
  repeats?: boolean;
  ref?: Ref<View>;
}

const TOGGLES = ['checkbox', 'combobox', 'radio', 'switch', 'tab'];

/** Browsers give keys only to real buttons and links, and people expect them of these too. */
function pressOnKey({ role, disabled }: BasePressableProps, press?: () => unknown): object {
  const key = role === 'link' ? 'Enter' : TOGGLES.includes(role ?? '') && ' ';
  if (Platform.OS !== 'web' || disabled || !key) return {};
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== key) return;
    event.preventDefault();
    // A link may lie inside a gesture, which would take the key for a tap.
    if (role === 'link') event.stopPropagation();
    press?.();
  }
  return role === 'link' ? { onKeyDownCapture: onKeyDown } : { onKeyDown };
}

/** The base of everything that can be pressed: a button role, a haptic tick and a pressed look. */
export function Touchable({ onPress, repeats, className, ...props }: TouchableProps): ReactNode {
  return (
    <BasePressable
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
      {...pressOnKey(props, onPress)}
      {...props}
    />
  );
}
