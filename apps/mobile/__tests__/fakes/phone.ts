import { audio, audioModules } from './audio'
import { fileModules, files } from './files'
import { location, locationModules } from './location'
import { map, mapModules } from './map'
import { notificationModules, notifications } from './notifications'
import { storage, storageModules } from './storage'
import { system, systemModules } from './system'

const parts = { audio, files, location, map, notifications, storage, system }

/**
 * Import this before any app code: it replaces the native libraries. Each test
 * starts on an empty Android phone, with the app in front and all allowed.
 */
export const phone = {
  ...parts,
  /** Ends the process and keeps what a phone keeps. `require` starts it anew. */
  killApp() {
    Object.values(parts).forEach((part) => part.endProcess?.())
    jest.resetModules()
  },
}

Object.entries({
  ...audioModules,
  ...fileModules,
  ...locationModules,
  ...mapModules,
  ...notificationModules,
  ...storageModules,
  ...systemModules,
}).forEach(([name, factory]) => jest.doMock(name, factory))

beforeEach(() => Object.values(parts).forEach((part) => part.reset()))
