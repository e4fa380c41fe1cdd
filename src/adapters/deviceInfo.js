import { modelName } from 'expo-device';

// iOS gives the name that the user chose for the phone only to apps with a special entitlement.
export const deviceInfo = { modelName };
