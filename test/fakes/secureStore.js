export function createFakeSecureStore() {
  const values = new Map();
  return {
    values,
    getValue: async (key) => values.get(validateKey(key)) ?? null,
    async setValue(key, value) {
      if (typeof value !== 'string') throw new Error(`value of key ${key} is not a string`);
      values.set(validateKey(key), value);
    },
    async deleteValue(key) {
      values.delete(validateKey(key));
    },
  };
}

function validateKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`key ${key} is not a valid secure store key`);
  return key;
}
