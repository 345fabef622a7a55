export const keychain = new Map<string, { value: string; keychainAccessible?: number }>();

export const secureStoreModule = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getValueWithKeySync: (key: string) => keychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value: string, key: string, options: object) =>
    void keychain.set(key, { value, ...options }),
  deleteValueWithKeyAsync: async (key: string) => void keychain.delete(key),
};
