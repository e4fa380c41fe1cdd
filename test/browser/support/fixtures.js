import { selectLocale } from '@minnebo/domain/i18n/dateFormats.js';
import { test as baseTest, expect } from '@playwright/test';
import { i18n } from '../../../src/i18n/index.js';

export { expect };

/** Adds `language` and the app's `t` for the browser's `locale`. An uncaught error fails the test. */
export const test = baseTest.extend({
  language: ({ locale }, provideFixture) => provideFixture(locale.split('-')[0]),
  t: ({ locale }, provideFixture) =>
    provideFixture(i18n.getFixedT(selectLocale(...locale.split('-')))),
  async context({ context }, provideFixture) {
    const uncaughtErrors = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
    await provideFixture(context);
    expect(uncaughtErrors).toEqual([]);
  },
});
