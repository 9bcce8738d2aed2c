import * as SecureStore from 'expo-secure-store'
import { oneAtATime } from '../utils/promises'
import { storage } from './storage'

const TOKENS = 'tokens'
// The iOS keychain outlives an uninstall. This marker does not.
const INSTALL_MARKER = 'device.installed'
// The background task reads the tokens while the phone is locked.
const options = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
}

const inTurn = oneAtATime()
const wipe = () => SecureStore.deleteItemAsync(TOKENS, options)

export const tokenVault = {
  /** Null means signed out. A rejection means only "not readable now". */
  read: () =>
    inTurn(async () => {
      if (await storage.getItem(INSTALL_MARKER))
        return SecureStore.getItemAsync(TOKENS, options)
      await wipe()
      return null
    }),
  write: (text: string) =>
    inTurn(async () => {
      if (!(await storage.getItem(INSTALL_MARKER))) {
        await wipe()
        await storage.setItem(INSTALL_MARKER, 'yes')
      }
      await SecureStore.setItemAsync(TOKENS, text, options)
    }),
  clear: () => inTurn(wipe),
}
