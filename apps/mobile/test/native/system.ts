// After expo-haptics, expo-keep-awake and expo-secure-store.
export const system = {
  haptics: [] as string[],
  awakeTags: new Set<string>(),
  keychain: new Map<string, string>(),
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
    getValueWithKeyAsync: async (key) => system.keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) =>
      void system.keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => void system.keychain.delete(key),
  },
};
