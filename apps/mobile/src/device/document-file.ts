import {
  limits,
  type DocumentSide,
  type DocumentType,
} from '@delivery-partner/rules'

export interface CapturePurpose {
  documentType: DocumentType
  side: DocumentSide
}

export interface CapturedFile {
  uri: string
  name: string
  type: 'image/jpeg' | 'application/pdf'
  bytes: number
}

export type CaptureResult =
  | { status: 'ready'; file: CapturedFile }
  | { status: 'too_large'; bytes: number }
  | { status: 'cancelled' }
  | { status: 'camera_denied' }
  | { status: 'unreadable' }
  | { status: 'wrong_type' }

/** A file from the camera or the picker, as each platform handles it. */
export interface LocalFile {
  uri: string
  /** Null or 0 when the file cannot be read. */
  bytes: number | null
  readStart(length: number): Promise<Uint8Array>
  saveAsJpeg(): Promise<LocalFile>
  discard(): void
}

export const ACCEPTED_TYPES = ['image/*', 'application/pdf']
export const JPEG_QUALITY = 0.8

const PDF_SIGNATURE = '%PDF-'
// Above any phone's photo. Decoding more would use up a cheap phone's memory.
const LARGEST_PICTURE_BYTES = 64 * 1024 * 1024

/** How far a picture must shrink to fit. Never above 1. */
export const shrinkFactor = (size: { width: number; height: number }) =>
  Math.min(1, limits.imageLongEdgePx / Math.max(size.width, size.height))

function measure(
  file: LocalFile,
  name: string,
  type: CapturedFile['type'],
): CaptureResult {
  const { uri, bytes } = file
  if (bytes && bytes <= limits.fileBytes)
    return { status: 'ready', file: { uri, name, type, bytes } }
  file.discard()
  return bytes ? { status: 'too_large', bytes } : { status: 'unreadable' }
}

/**
 * Judges a file by its bytes, and leaves only a ready one behind. The claimed
 * type merely tells a damaged picture or PDF from some other kind of file.
 */
export async function prepareFile(
  source: LocalFile,
  claimedType: string | undefined,
  { documentType, side }: CapturePurpose,
): Promise<CaptureResult> {
  const name = `${documentType}-${side}`
  const start = await source.readStart(PDF_SIGNATURE.length).catch(() => [])
  if (String.fromCharCode(...start) === PDF_SIGNATURE)
    return measure(source, `${name}.pdf`, 'application/pdf')
  try {
    if (!source.bytes || !start.length) return { status: 'unreadable' }
    if (source.bytes > LARGEST_PICTURE_BYTES)
      return { status: 'too_large', bytes: source.bytes }
    return measure(await source.saveAsJpeg(), `${name}.jpg`, 'image/jpeg')
  } catch {
    return /^image\/|\/pdf$/.test(claimedType ?? '')
      ? { status: 'unreadable' }
      : { status: 'wrong_type' }
  } finally {
    source.discard()
  }
}
