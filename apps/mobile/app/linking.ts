import type { LinkingOptions } from '@react-navigation/native';
import type { RouteList } from '@/components/navigation';
import type { FeatureEntry } from './entries';
import { tabs } from './tabs';

/** Addresses: `/app/groups` in a browser is `textbook://app/groups` on a phone. */
export function linkingFor(entries: FeatureEntry[]): LinkingOptions<RouteList> {
  const paths = entries
    .flatMap(({ screens }) => Object.entries(screens))
    .map(([name, { path, parse }]) => [name, { path, parse }]);
  return {
    prefixes: ['textbook://'],
    config: {
      path: 'app',
      // Lies beneath a screen that a link opened, so that Back has somewhere to go.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: Object.fromEntries(tabs.map(({ name, key }) => [name, key])) },
        ...Object.fromEntries(paths),
      },
    },
  };
}
