/** Each pick or capture takes the next queued result. With none queued, the user cancels. */
export function createFakeMediaPicker() {
  const queuedResults = [];
  const pendingAssets = [];
  return {
    async pickAssets({ types }) {
      // selectionLimit is not applied, because Android's fallback picker does not enforce it.
      return (queuedResults.shift() ?? []).filter((asset) => types.includes(asset.type));
    },
    capturePhoto: async () => queuedResults.shift() ?? [],
    getPendingAssets: async () => pendingAssets.splice(0),

    queueAssets(assets) {
      queuedResults.push(assets);
    },
    queuePendingAssets(assets) {
      pendingAssets.push(...assets);
    },
  };
}
