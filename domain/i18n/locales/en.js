import account from './en/account.js';
import common from './en/common.js';
import digest from './en/digest.js';
import errors from './en/errors.js';
import family from './en/family.js';
import feedback from './en/feedback.js';
import memory from './en/memory.js';
import privacy from './en/privacy.js';
import recaps from './en/recaps.js';
import settings from './en/settings.js';

export default [
  account,
  common,
  digest,
  errors,
  family,
  feedback,
  memory,
  privacy,
  recaps,
  settings,
];
