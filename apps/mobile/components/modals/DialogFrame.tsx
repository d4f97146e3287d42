import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingView } from '@/platform/keyboard';
import { GUTTER, RoundIcon, Text, type IconName } from '../ui';

export interface DialogCardProps {
  title: string;
  message?: string;
  icon?: IconName;
  destructive?: boolean;
  /** Called for Escape and Android's back button. A stray tap outside closes nothing. */
  onClose: () => void;
  children: ReactNode;
}

/** Never put one in another: on iOS, two that close together leave the outer one over the app for good. */
export function DialogWindow({ title, onClose, children }: DialogCardProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    // Not animated: iOS refuses to present a share sheet or picker while a modal is still fading.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-black/60">
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              flexGrow: 1,
              alignItems: 'center',
              justifyContent: 'center',
              padding: GUTTER,
              paddingTop: top + GUTTER,
              paddingBottom: bottom + GUTTER,
            }}
          >
            {children}
          </ScrollView>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}

/** A hidden card keeps what was typed in it. */
export function DialogCard(props: DialogCardProps & { hidden?: boolean }): ReactNode {
  const { title, message, icon, destructive, hidden, onClose, children } = props;
  return (
    <View
      onAccessibilityEscape={onClose}
      className="w-full max-w-[400px] gap-4 rounded-3xl bg-card p-5"
      style={{ display: hidden ? 'none' : 'flex' }}
    >
      <View className="items-center gap-2 pt-1">
        {icon && <RoundIcon name={icon} size={56} tone={destructive ? 'danger' : 'accent'} />}
        <Text role="heading" variant="heading" className="mt-1 text-center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

/** Side by side where their labels fit, and otherwise stacked with the main one on top. */
export function DialogButtons({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap-reverse gap-2 pt-1">{children}</View>;
}
