import common from './sv/common.js';
import digest from './sv/digest.js';
import errors from './sv/errors.js';
import recaps from './sv/recaps.js';
import settings from './sv/settings.js';

export default [common, digest, errors, recaps, settings];
