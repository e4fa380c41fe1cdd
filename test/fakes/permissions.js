export function createFakePermissions() {
  const grants = { camera: true, microphone: true };
  const permissions = {
    async requestPermission(name) {
      permissions.requestedNames.push(name);
      return grants[name];
    },
    async openSystemSettings() {
      permissions.settingsOpenCount += 1;
    },

    requestedNames: [],
    settingsOpenCount: 0,
    setGranted(name, isGranted) {
      grants[name] = isGranted;
    },
  };
  return permissions;
}
