const KEY_PREFIX = 'secureStore.';

export const secureStore = {
  getValue: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setValue: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  deleteValue: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
