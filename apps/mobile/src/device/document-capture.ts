import { documentSides, documentTypes } from '@delivery-partner/rules'
import { getDocumentAsync } from 'expo-document-picker'
import { File, FileMode } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'
import { z } from 'zod'
import {
  ACCEPTED_TYPES,
  JPEG_QUALITY,
  prepareFile,
  shrinkFactor,
  type CapturedFile,
  type CapturePurpose,
  type CaptureResult,
  type LocalFile,
} from './document-file'
import { succeeds } from '../utils/promises'
import { storage } from './storage'

const OPEN_CAMERA = 'device.open-camera'
const savedPurpose = z.object({
  documentType: z.enum(documentTypes),
  side: z.enum(documentSides),
})

export function discardFile({ uri }: { uri: string }) {
  void succeeds(() => new File(uri).delete())
}

async function saveAsJpeg(uri: string) {
  const context = ImageManipulator.manipulate(uri)
  let picture
  try {
    // Only decoding tells the size of a picked file, the right way up.
    picture = await context.renderAsync()
    const { width, height } = picture
    const factor = shrinkFactor({ width, height })
    if (factor < 1) {
      context.resize(
        width > height
          ? { width: Math.round(width * factor) }
          : { height: Math.round(height * factor) },
      )
      const fullSize = picture
      picture = await context.renderAsync()
      fullSize.release()
    }
    return await picture.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    })
  } finally {
    picture?.release()
    context.release()
  }
}

const localFile = (uri: string): LocalFile => ({
  uri,
  bytes: new File(uri).size,
  async readStart(length) {
    const handle = new File(uri).open(FileMode.ReadOnly)
    try {
      return handle.readBytes(length)
    } finally {
      handle.close()
    }
  },
  saveAsJpeg: async () => localFile((await saveAsJpeg(uri)).uri),
  discard: () => discardFile({ uri }),
})

interface Choice {
  assets: { uri: string; mimeType?: string }[] | null
}

async function resultOf(
  choice: Choice | Promise<Choice>,
  purpose: CapturePurpose,
): Promise<CaptureResult> {
  try {
    const chosen = (await choice).assets?.[0]
    if (!chosen) return { status: 'cancelled' }
    return await prepareFile(localFile(chosen.uri), chosen.mimeType, purpose)
  } catch (error) {
    // Before Android 10, opening the camera asks for storage as well.
    return Object(error).code === 'ERR_USER_REJECTED_PERMISSIONS'
      ? { status: 'camera_denied' }
      : { status: 'unreadable' }
  }
}

export async function takePhoto(
  purpose: CapturePurpose,
): Promise<CaptureResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync()
  if (!granted) return { status: 'camera_denied' }
  await succeeds(() => storage.setItem(OPEN_CAMERA, JSON.stringify(purpose)))
  const result = await resultOf(ImagePicker.launchCameraAsync(), purpose)
  await succeeds(() => storage.removeItem(OPEN_CAMERA))
  return result
}

export const pickFile = (purpose: CapturePurpose) =>
  resultOf(
    // What gets discarded is this copy, never the partner's own file.
    getDocumentAsync({ type: ACCEPTED_TYPES, copyToCacheDirectory: true }),
    purpose,
  )

/** Gives, once, the photo taken while Android had destroyed our activity. */
export async function recoverPhoto(): Promise<{
  purpose: CapturePurpose
  result: CaptureResult
} | null> {
  try {
    const saved = await storage.getItem(OPEN_CAMERA)
    const pending = saved && (await ImagePicker.getPendingResultAsync())
    if (!pending) return null
    await storage.removeItem(OPEN_CAMERA)
    const purpose = savedPurpose.parse(JSON.parse(saved))
    return 'code' in pending
      ? { purpose, result: { status: 'unreadable' } }
      : { purpose, result: await resultOf(pending, purpose) }
  } catch {
    return null
  }
}

export function appendFile(
  form: FormData,
  field: string,
  { uri, name, type }: CapturedFile,
) {
  // React Native reads the file itself; the DOM's types know only blobs.
  form.append(field, { uri, name, type } as unknown as Blob)
}
