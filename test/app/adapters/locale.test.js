import { getLocales } from 'expo-localization';
import { locale } from '../../../src/adapters/locale.js';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test('getLanguageCodes returns the known languages in order', () => {
  getLocales.mockReturnValue(['fi', null, 'sv'].map((languageCode) => ({ languageCode })));

  expect(locale.getLanguageCodes()).toEqual(['fi', 'sv']);
});

test.each([
  ['SE', 'SE'],
  ['', null],
  [null, null],
])('getRegionCode converts %p to %p', (regionCode, expected) => {
  getLocales.mockReturnValue([{ regionCode }]);

  expect(locale.getRegionCode()).toBe(expected);
});
