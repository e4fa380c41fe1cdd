import { waitFor } from '@testing-library/react-native';

export function waitForAssetDeletion({ adapters: { files } }, asset) {
  return waitFor(async () => expect(await files.getFileSize(asset.uri)).toBeNull());
}
