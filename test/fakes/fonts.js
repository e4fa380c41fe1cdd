import path from 'node:path';
import { pathToFileURL } from 'node:url';

// Relative to the repository root, which is the working directory of every npm script.
const FONT_DIRECTORY = path.resolve('node_modules/@expo-google-fonts/work-sans');

export function createFakeFonts() {
  return {
    getFontUris: async () => ({
      regular: getFontUri('400Regular'),
      semiBold: getFontUri('600SemiBold'),
      bold: getFontUri('700Bold'),
    }),
  };
}

function getFontUri(variant) {
  return pathToFileURL(path.join(FONT_DIRECTORY, variant, `WorkSans_${variant}.ttf`)).href;
}
