import type { ComponentType } from 'react';
import type { Routes, ScreenProps } from '@/components/navigation';
import type { IconName } from '@/components/ui';

interface ScreenEntry<Name extends keyof Routes> {
  component: ComponentType<ScreenProps<Name>>;
  /** Its address under `/app/`. Parameters that the path leaves out go in the query string. */
  path: string;
  /** Readers for the parameters that are not strings, such as `{ page: Number }`. */
  parse?: Record<string, (text: string) => unknown>;
  /** The paths of a navigator's own screens. */
  screens?: Record<string, string>;
}

/** What a feature adds to the root stack. */
export interface FeatureEntry {
  screens: { [Name in keyof Routes]?: ScreenEntry<Name> };
  /** Mounted beside the navigator, for as long as that is. */
  Companion?: ComponentType;
}

export interface TabEntry {
  component: ComponentType;
  /** The filled icon. Its outline twin shows while another tab is active. */
  icon: Extract<IconName, 'library' | 'people' | 'chatbubbles' | 'calendar' | 'settings'>;
  /** A hook that gives the number on the tab. Zero shows none. */
  useBadge?: () => number;
  /** A hook that says whether something of the user's there has not reached the server. */
  useUnsent?: () => boolean;
}
