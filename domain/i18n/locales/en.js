import common from './en/common.js';
import digest from './en/digest.js';
import errors from './en/errors.js';
import recaps from './en/recaps.js';
import settings from './en/settings.js';

export default [common, digest, errors, recaps, settings];
