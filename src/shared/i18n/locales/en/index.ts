import account from './account';
import activity from './activity';
import assistant from './assistant';
import attachments from './attachments';
import auth from './auth';
import backups from './backups';
import billing from './billing';
import business from './business';
import cheques from './cheques';
import common from './common';
import contacts from './contacts';
import daybook from './daybook';
import entries from './entries';
import errors from './errors';
import imports from './imports';
import insights from './insights';
import ledger from './ledger';
import media from './media';
import navigation from './navigation';
import reminders from './reminders';
import settings from './settings';
import sync from './sync';
import team from './team';
import ui from './ui';
import writes from './writes';

export const en = {
  account,
  activity,
  assistant,
  attachments,
  auth,
  backups,
  billing,
  business,
  cheques,
  common,
  contacts,
  daybook,
  entries,
  errors,
  imports,
  insights,
  ledger,
  media,
  navigation,
  reminders,
  settings,
  sync,
  team,
  ui,
  writes,
};
