import activity from './activity';
import auth from './auth';
import comments from './comments';
import common from './common';
import conversation from './conversation';
import due from './due';
import errors from './errors';
import grades from './grades';
import groups from './groups';
import help from './help';
import install from './install';
import library from './library';
import messages from './messages';
import reader from './reader';
import schedule from './schedule';
import settings from './settings';
import sheets from './sheets';
import term from './term';
import textView from './textView';
import wall from './wall';

export const en = {
  activity,
  auth,
  comments,
  common,
  conversation,
  due,
  errors,
  grades,
  groups,
  help,
  install,
  library,
  messages,
  reader,
  schedule,
  settings,
  sheets,
  term,
  textView,
  wall,
};
