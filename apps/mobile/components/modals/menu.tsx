import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Icon, Text, Touchable, type Action, type IconName } from '../ui';
import { createHosts } from './hosts';
import { Sheet } from './Sheet';

export interface MenuAction extends Action {
  icon: IconName;
  destructive?: boolean;
}

interface Menu {
  title: string;
  message?: string;
  /** `false` is skipped, so an action can be written as `allowed && { … }`. */
  actions: (MenuAction | false)[];
}

const hosts = createHosts<Menu & { id: number }>();
let opened = 0;

/** Opens a sheet of actions. It closes as one is chosen. */
export function showMenu(menu: Menu): void {
  Keyboard.dismiss();
  hosts.show({ ...menu, id: ++opened });
}

export const closeMenu = hosts.clear;

export function MenuHost(): ReactNode {
  const [menu, close] = hosts.useRequest();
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
