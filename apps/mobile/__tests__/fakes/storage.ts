import { system } from './system'

const fresh = () => ({
  items: new Map(),
  /** Outlives a reinstall, which is `items.clear()`. */
  keychain: new Map(),
  full: false,
  unreadable: false,
  keychainUnreadable: false,
})

export const storage = {
  ...fresh(),
  reset: () => Object.assign(storage, fresh()),
}

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'after first unlock'

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key: ${key}`)
  return key
}

export const storageModules = {
  '@react-native-async-storage/async-storage': () => ({
    async getItem(key) {
      if (storage.unreadable) throw new Error('Storage is unreadable')
      return storage.items.get(key) ?? null
    },
    async setItem(key, text) {
      if (storage.full) throw new Error('Storage is full')
      storage.items.set(key, text)
    },
    removeItem: async (key) => void storage.items.delete(key),
  }),
  'expo-secure-store': () => ({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    async getItemAsync(key) {
      const item = storage.keychain.get(checked(key))
      const lockedAway =
        system.os === 'ios' &&
        system.locked &&
        item &&
        item.level !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
      if (lockedAway || storage.keychainUnreadable)
        throw new Error('The keychain is unreadable')
      return item?.text ?? null
    },
    async setItemAsync(key, text, options) {
      // An overwritten item keeps its old access level.
      const { level } = storage.keychain.get(checked(key)) ?? {
        level: options?.keychainAccessible,
      }
      storage.keychain.set(key, { text, level })
    },
    deleteItemAsync: async (key) => void storage.keychain.delete(checked(key)),
  }),
}
