import AsyncStorage from '@react-native-async-storage/async-storage'

/** Not for secrets. Each call rejects when storage is full or unreadable. */
export const storage = {
  getItem: (key: string) => AsyncStorage.getItem(key),
  setItem: (key: string, text: string) => AsyncStorage.setItem(key, text),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
}
