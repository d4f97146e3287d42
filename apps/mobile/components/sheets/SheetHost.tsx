import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useMenu } from '../modals/menu';
import { Icon, Text, Touchable } from '../ui';
import { Sheet } from './Sheet';

/** Lets the screens inside it use gestures, sheets and `showMenu`. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <BottomSheetModalProvider>
        <MenuHost />
        {children}
      </BottomSheetModalProvider>
    </GestureHandlerRootView>
  );
}

function MenuHost(): ReactNode {
  const [menu, close] = useMenu();
  if (!menu) return null;
  return (
    <Sheet key={menu.id} title={menu.title} onClose={close}>
      {menu.message ? (
        <Text tone="muted" className="-mt-3">
          {menu.message}
        </Text>
      ) : null}
      <View>
        {menu.actions
          .filter((action) => action !== false)
          .map(({ label, icon, destructive, onPress }) => (
            <Touchable
              key={label}
              className="min-h-[52px] flex-row items-center gap-4 rounded-xl py-2"
              onPress={() => {
                close();
                onPress();
              }}
            >
              <Icon name={icon} tone={destructive ? 'danger' : 'accent'} />
              <Text weight="medium" tone={destructive ? 'danger' : 'default'} className="flex-1">
                {label}
              </Text>
            </Touchable>
          ))}
      </View>
    </Sheet>
  );
}
