import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

// With the default accessibility, a sync that is still running when the iPhone locks cannot read
// the session token. iOS fixes a value's accessibility at its first write.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secureStore = {
  getValue: (key) => getItemAsync(key, OPTIONS),
  setValue: (key, value) => setItemAsync(key, value, OPTIONS),
  deleteValue: (key) => deleteItemAsync(key, OPTIONS),
};
