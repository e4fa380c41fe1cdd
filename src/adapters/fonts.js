import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import { WorkSans_700Bold } from '@expo-google-fonts/work-sans/700Bold';
import { Asset } from 'expo-asset';

async function getFontUris() {
  // On Android a bundled font is a resource, and has no file URI until it is loaded.
  const assets = await Asset.loadAsync([
    WorkSans_400Regular,
    WorkSans_600SemiBold,
    WorkSans_700Bold,
  ]);
  const [regular, semiBold, bold] = assets.map((asset) => asset.localUri);
  return { regular, semiBold, bold };
}

export const fonts = { getFontUris };
