import account from './sv/account.js';
import common from './sv/common.js';
import digest from './sv/digest.js';
import errors from './sv/errors.js';
import family from './sv/family.js';
import feedback from './sv/feedback.js';
import memory from './sv/memory.js';
import privacy from './sv/privacy.js';
import recaps from './sv/recaps.js';
import settings from './sv/settings.js';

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
