import account from './sv/account.js';
import backup from './sv/backup.js';
import children from './sv/children.js';
import collections from './sv/collections.js';
import common from './sv/common.js';
import errors from './sv/errors.js';
import family from './sv/family.js';
import feedback from './sv/feedback.js';
import hiding from './sv/hiding.js';
import letters from './sv/letters.js';
import memory from './sv/memory.js';
import milestones from './sv/milestones.js';
import news from './sv/news.js';
import photoImport from './sv/photoImport.js';
import premium from './sv/premium.js';
import questions from './sv/questions.js';
import recaps from './sv/recaps.js';
import recentlyDeleted from './sv/recentlyDeleted.js';
import reminders from './sv/reminders.js';
import settings from './sv/settings.js';
import siblings from './sv/siblings.js';
import storage from './sv/storage.js';
import terms from './sv/terms.js';
import timeline from './sv/timeline.js';
import yearbooks from './sv/yearbooks.js';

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
