import { fonts } from '../../../src/adapters/fonts.js';

jest.mock('@expo-google-fonts/work-sans/400Regular/WorkSans_400Regular.ttf', () => 400);
jest.mock('@expo-google-fonts/work-sans/600SemiBold/WorkSans_600SemiBold.ttf', () => 600);
jest.mock('@expo-google-fonts/work-sans/700Bold/WorkSans_700Bold.ttf', () => 700);
jest.mock('expo-asset', () => ({
  Asset: { loadAsync: async (ids) => ids.map((id) => ({ localUri: `file:///${id}.ttf` })) },
}));

test('getFontUris returns the local file of each weight', async () => {
  expect(await fonts.getFontUris()).toEqual({
    regular: 'file:///400.ttf',
    semiBold: 'file:///600.ttf',
    bold: 'file:///700.ttf',
  });
});
