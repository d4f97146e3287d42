import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { haptics } from '@/platform/haptics';
import { useKeyboardHeight } from '@/platform/keyboard';
import { Button } from './Button';
import type { Action } from './EmptyState';
import { Icon } from './Icon';
import { statusIcons } from './Notice';
import { Text } from './Text';

interface Content {
  tone: keyof typeof statusIcons;
  action?: Action;
}

/** Clears the tab bar, and a screen's footer. */
const LIFT = 84;

function show(message: string, props: Content): void {
  const lingers = props.action !== undefined || props.tone === 'danger';
  Toast.show({ text1: message, props, visibilityTime: lingers ? 7000 : 3500 });
  AccessibilityInfo.announceForAccessibility(message);
}

/** A passing message, with an optional action such as Undo. */
export const toast = {
  info(message: string, action?: Action): void {
    show(message, { tone: 'accent', action });
  },
  success(message: string, action?: Action): void {
    haptics.success();
    show(message, { tone: 'success', action });
  },
  error(message: string, action?: Action): void {
    haptics.error();
    show(message, { tone: 'danger', action });
  },
  dismiss: (): void => Toast.hide(),
};

function Message({ text1, props, isVisible, hide }: ToastConfigParams<Content>): ReactNode {
  if (!isVisible) return null;
  const { tone, action } = props;
  return (
    <View
      role="status"
      className="mx-5 min-h-[52px] max-w-[480px] flex-row items-center gap-2.5 rounded-2xl border border-muted/50 bg-field px-4"
      style={{ boxShadow: '0 6px 24px rgba(0, 0, 0, 0.3)' }}
    >
      <Icon name={statusIcons[tone]} tone={tone} />
      <Text variant="label" className="shrink py-3">
        {text1}
      </Text>
      {action && (
        <Button
          compact
          variant="plain"
          label={action.label}
          className="-mr-3"
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const config: ToastConfig = { message: (params) => <Message {...params} /> };

export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  // The library avoids the keyboard on iOS alone, and Android no longer shrinks the window for it.
  const keyboard = useKeyboardHeight();
  const offset = Math.max(bottom, keyboard) + LIFT;
  return <Toast type="message" config={config} position="bottom" bottomOffset={offset} />;
}
