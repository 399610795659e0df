// After expo-haptics, expo-keep-awake and expo-secure-store.
export const system = {
  haptics: [] as string[],
  awakeTags: new Set<string>(),
  /** An error stands for a value that can no longer be decrypted. */
  keychain: new Map<string, string | Error>(),
};

export const systemModules = {
  ExpoHaptics: {
    impactAsync: async (style) => void system.haptics.push(style),
    notificationAsync: async (type) => void system.haptics.push(type),
  },
  ExpoKeepAwake: {
    activate: async (tag) => void system.awakeTags.add(tag),
    deactivate: async (tag) => void system.awakeTags.delete(tag),
  },
  ExpoSecureStore: {
    async getValueWithKeyAsync(key) {
      const value = system.keychain.get(key) ?? null;
      if (value instanceof Error) throw value;
      return value;
    },
    setValueWithKeyAsync: async (value, key) =>
      void system.keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => void system.keychain.delete(key),
  },
};
