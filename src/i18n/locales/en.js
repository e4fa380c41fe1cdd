import account from './en/account.js';
import backup from './en/backup.js';
import children from './en/children.js';
import collections from './en/collections.js';
import common from './en/common.js';
import errors from './en/errors.js';
import family from './en/family.js';
import feedback from './en/feedback.js';
import hiding from './en/hiding.js';
import letters from './en/letters.js';
import memory from './en/memory.js';
import milestones from './en/milestones.js';
import news from './en/news.js';
import photoImport from './en/photoImport.js';
import premium from './en/premium.js';
import questions from './en/questions.js';
import recaps from './en/recaps.js';
import recentlyDeleted from './en/recentlyDeleted.js';
import reminders from './en/reminders.js';
import settings from './en/settings.js';
import siblings from './en/siblings.js';
import storage from './en/storage.js';
import terms from './en/terms.js';
import timeline from './en/timeline.js';
import yearbooks from './en/yearbooks.js';

export default [
  account,
  backup,
  children,
  collections,
  common,
  errors,
  family,
  feedback,
  hiding,
  letters,
  memory,
  milestones,
  news,
  photoImport,
  premium,
  questions,
  recaps,
  recentlyDeleted,
  reminders,
  settings,
  siblings,
  storage,
  terms,
  timeline,
  yearbooks,
];
