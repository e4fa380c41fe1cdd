import { createTranslator } from '@minnebo/domain/i18n/createTranslator.js';
import englishBundles from './locales/en.js';
import swedishBundles from './locales/sv.js';

export { LANGUAGE_OPTIONS, LANGUAGES } from '@minnebo/domain/i18n/languages.js';

export const i18n = createTranslator({ en: englishBundles, sv: swedishBundles });
