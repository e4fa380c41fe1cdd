export const keychain = new Map();

export default {
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  getValueWithKeyAsync: async (key) => keychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) => keychain.set(key, { value, ...options }),
  deleteValueWithKeyAsync: async (key) => keychain.delete(key),
};
