import type { SecureStore } from '../../src/ports/storage.ts';

export type TestSecureStore = SecureStore & { values: Map<string, string> };

export function testSecureStore(): TestSecureStore {
  const values = new Map<string, string>();

  return {
    values,
    get: (key) => Promise.resolve(values.get(key) ?? null),
    set(key, value) {
      if (!/^[\w.-]+$/.test(key)) return Promise.reject(new Error(`A phone refuses the key "${key}".`));
      if (value.length > 2_048) return Promise.reject(new Error('A phone may refuse a value over 2 KB.'));

      values.set(key, value);
      return Promise.resolve();
    },
    remove(key) {
      values.delete(key);
      return Promise.resolve();
    },
  };
}
