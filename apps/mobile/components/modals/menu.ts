import { Keyboard } from 'react-native';
import type { Action, IconName } from '../ui';
import { createHosts } from './hosts';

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
export const useMenu = hosts.useRequest;
