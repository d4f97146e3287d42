import { InstallCompanion } from '@/features/install';
import type { FeatureEntry } from '../entries';
import { TabNavigator } from '../TabNavigator';
import { tabs } from '../tabs';
import { grades } from './grades';
import { groups } from './groups';
import { help } from './help';
import { library } from './library';
import { messages } from './messages';
import { notes } from './notes';
import { reader } from './reader';
import { schedule } from './schedule';
import { wall } from './wall';

const tabPaths = Object.fromEntries(tabs.map(({ name, key }) => [name, key]));
const home: FeatureEntry = {
  screens: { Tabs: { component: TabNavigator, path: '', screens: tabPaths } },
  Companion: InstallCompanion,
};

export const signedIn = [
  home,
  library,
  notes,
  reader,
  groups,
  wall,
  grades,
  messages,
  schedule,
  help,
];
