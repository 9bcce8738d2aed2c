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

const blobs = new Map<string, Blob>()

export function discardFile({ uri }: { uri: string }) {
  blobs.delete(uri)
  URL.revokeObjectURL(uri)
}

async function drawAsJpeg(blob: Blob) {
  const picture = await createImageBitmap(blob)
  const factor = shrinkFactor(picture)
  const width = Math.round(picture.width * factor)
  const height = Math.round(picture.height * factor)
  const canvas = new OffscreenCanvas(width, height)
  const pen = canvas.getContext('2d')
  if (!pen) throw new Error('The browser has no canvas to draw on.')
  // A JPEG would turn clear parts black, and hide dark writing on them.
  pen.fillStyle = 'white'
  pen.fillRect(0, 0, width, height)
  pen.imageSmoothingQuality = 'high'
  pen.drawImage(picture, 0, 0, width, height)
  picture.close()
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY })
}

function localFile(blob: Blob): LocalFile {
  const uri = URL.createObjectURL(blob)
  blobs.set(uri, blob)
  return {
    uri,
    bytes: blob.size,
    readStart: async (length) =>
      new Uint8Array(await blob.slice(0, length).arrayBuffer()),
    saveAsJpeg: async () => localFile(await drawAsJpeg(blob)),
    discard: () => discardFile({ uri }),
  }
}

async function choose(
  purpose: CapturePurpose,
  wanted: { accept: string; capture?: string },
): Promise<CaptureResult> {
  const input = document.body.appendChild(document.createElement('input'))
  Object.assign(input, { type: 'file', hidden: true, ...wanted })
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve
    input.click()
  })
  input.remove()
  const file = input.files?.[0]
  if (!file) return { status: 'cancelled' }
  return prepareFile(localFile(file), file.type, purpose)
}

export const takePhoto = (purpose: CapturePurpose) =>
  choose(purpose, { accept: 'image/*', capture: 'environment' })

export const pickFile = (purpose: CapturePurpose) =>
  choose(purpose, { accept: ACCEPTED_TYPES.join() })

/** A browser keeps no photo across a reload. */
export const recoverPhoto = () => Promise.resolve(null)

export function appendFile(form: FormData, field: string, file: CapturedFile) {
  const blob = blobs.get(file.uri)
  if (!blob) throw new Error(`${file.name} was discarded before its upload.`)
  form.append(field, new File([blob], file.name, { type: file.type }))
}
