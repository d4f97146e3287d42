import { grades } from './grades';
import { groups } from './groups';
import { library } from './library';
import { messages } from './messages';
import { reader } from './reader';
import { schedule } from './schedule';
import { settings } from './settings';
import { wall } from './wall';

/** What is there for someone who is signed in. */
export const features = { library, reader, groups, wall, grades, messages, schedule, settings };
