const fresh = () => ({
  /**
   * What the partner takes or picks next, or null to cancel:
   * `{ size, start, mimeType?, width?, height? }`. Only pictures have sides.
   */
  choice: null,
  cameraAllowed: true,
  /** Android ends the activity while the camera is open. */
  lowOnMemory: false,
  pendingResult: null,
  /** The app's cache folder, by URI. */
  cache: new Map(),
})

export const files = { ...fresh(), reset: () => Object.assign(files, fresh()) }

let saved = 0

function save(file) {
  const uri = `file:///cache/${++saved}`
  files.cache.set(uri, file)
  return uri
}

function choose() {
  if (!files.choice) return { canceled: true, assets: null }
  const { mimeType } = files.choice
  return { canceled: false, assets: [{ uri: save(files.choice), mimeType }] }
}

function manipulate(uri) {
  let { width, height } = files.cache.get(uri)
  return {
    // Keeps the ratio, and enlarges as readily as it shrinks.
    resize(side) {
      const factor = side.width ? side.width / width : side.height / height
      width = Math.round(width * factor)
      height = Math.round(height * factor)
    },
    async renderAsync() {
      if (!width) throw new Error('Could not load the image')
      const sides = { width, height }
      const saveAsync = async ({ format, compress = 1 }) => {
        const size = Math.round((sides.width * sides.height * compress) / 4)
        return { uri: save({ ...sides, size, format, compress }) }
      }
      return { ...sides, saveAsync, release() {} }
    },
    release() {},
  }
}

class File {
  constructor(uri) {
    this.uri = uri
    this.size = files.cache.get(uri)?.size ?? null
  }
  open() {
    const { start } = files.cache.get(this.uri)
    return {
      readBytes: (length) => Buffer.from(start).subarray(0, length),
      close() {},
    }
  }
  delete() {
    if (!files.cache.delete(this.uri)) throw new Error('No such file')
  }
}

export const fileModules = {
  'expo-file-system': () => ({ File, FileMode: { ReadOnly: 'r' } }),
  'expo-document-picker': () => ({ getDocumentAsync: async () => choose() }),
  'expo-image-manipulator': () => ({
    ImageManipulator: { manipulate },
    SaveFormat: { JPEG: 'jpeg' },
  }),
  'expo-image-picker': () => ({
    requestCameraPermissionsAsync: async () => ({
      granted: files.cameraAllowed,
    }),
    async launchCameraAsync() {
      if (!files.cameraAllowed) throw new Error('Missing camera permission')
      if (!files.lowOnMemory) return choose()
      files.pendingResult = choose()
      return new Promise(() => {})
    },
    async getPendingResultAsync() {
      const { pendingResult } = files
      files.pendingResult = null
      return pendingResult
    },
  }),
}
