import { createTranslator } from '@minnebo/domain/i18n/createTranslator.js';
import englishBundle from './en.js';
import swedishBundle from './sv.js';

export const i18n = createTranslator({ en: [englishBundle], sv: [swedishBundle] });
