import { storage } from './storage'

const TOKENS = 'device.tokens'

export const tokenVault = {
  read: () => storage.getItem(TOKENS),
  write: (text: string) => storage.setItem(TOKENS, text),
  clear: () => storage.removeItem(TOKENS),
}
