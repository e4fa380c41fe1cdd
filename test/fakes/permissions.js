export function createFakePermissions() {
  const grants = { camera: true, microphone: true };
  const permissions = {
    requestPermission: async (name) => grants[name],
    async openSystemSettings() {
      permissions.settingsOpenCount += 1;
    },

    settingsOpenCount: 0,
    setGranted(name, isGranted) {
      grants[name] = isGranted;
    },
  };
  return permissions;
}
