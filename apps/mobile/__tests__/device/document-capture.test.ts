import { phone } from '../fakes/phone'
import { setImmediate as settled } from 'node:timers/promises'

const { files, storage } = phone
const MB = 1024 * 1024
const purpose = { documentType: 'aadhaar', side: 'back' }
const photo = { size: 12 * MB, start: 'pixels', width: 4000, height: 3000 }
const pdf = { size: 5 * MB, start: '%PDF-1.7' }
let capture

function launch() {
  phone.killApp()
  capture = require('@/device/document-capture')
}

beforeEach(launch)

it.each([
  ['takePhoto', 'image/jpeg', [4000, 3000], [1600, 1200]],
  ['pickFile', 'image/heic', [3024, 4032], [1200, 1600]],
  ['pickFile', 'image/png', [800, 500], [800, 500]],
  ['pickFile', undefined, [2000, 2000], [1600, 1600]],
])('%s turns %s of %j into a JPEG of %j', async (way, mimeType, from, to) => {
  files.choice = { ...photo, mimeType, width: from[0], height: from[1] }
  const { file } = await capture[way](purpose)
  expect(file).toMatchObject({ name: 'aadhaar-back.jpg', type: 'image/jpeg' })
  const [width, height] = to
  expect(Object.fromEntries(files.cache)).toEqual({
    [file.uri]: {
      width,
      height,
      size: file.bytes,
      format: 'jpeg',
      compress: 0.8,
    },
  })
})

it('knows a PDF by its bytes, uploads it by URI and discards it', async () => {
  files.choice = pdf
  const { file } = await capture.pickFile(purpose)
  const form = { append: jest.fn() }
  capture.appendFile(form, 'back', file)
  expect(form.append).toHaveBeenCalledWith('back', {
    uri: [...files.cache.keys()][0],
    name: 'aadhaar-back.pdf',
    type: 'application/pdf',
  })
  capture.discardFile(file)
  capture.discardFile(file)
  expect(files.cache.size).toBe(0)
})

it.each([
  [null, { status: 'cancelled' }],
  [
    { ...pdf, size: 6 * MB },
    { status: 'too_large', bytes: 6 * MB },
  ],
  [
    { ...photo, size: 99 * MB },
    { status: 'too_large', bytes: 99 * MB },
  ],
  [{ ...pdf, size: null }, { status: 'unreadable' }],
  [{ size: 0, start: '' }, { status: 'unreadable' }],
  [{ size: 9, start: 'torn', mimeType: 'image/png' }, { status: 'unreadable' }],
  [{ size: 9, start: 'hi', mimeType: 'text/plain' }, { status: 'wrong_type' }],
])('answers %j with %j, and leaves no copy', async (choice, result) => {
  files.choice = choice
  expect(await capture.pickFile(purpose)).toEqual(result)
  expect(files.cache.size).toBe(0)
})

it('says when the camera is denied', async () => {
  files.cameraAllowed = false
  expect(await capture.takePhoto(purpose)).toEqual({ status: 'camera_denied' })
})

it('takes a photo even when its purpose cannot be saved', async () => {
  files.choice = photo
  storage.full = true
  expect(await capture.takePhoto(purpose)).toMatchObject({ status: 'ready' })
})

describe('after Android destroyed the activity', () => {
  beforeEach(async () => {
    Object.assign(files, { choice: photo, lowOnMemory: true })
    capture.takePhoto(purpose)
    await settled()
    launch()
  })

  it('recovers the photo and its purpose, once', async () => {
    expect(await capture.recoverPhoto()).toMatchObject({
      purpose,
      result: { status: 'ready', file: { type: 'image/jpeg' } },
    })
    expect(await capture.recoverPhoto()).toBeNull()
  })

  it.each([
    [null, null],
    [{ code: 'ERR' }, { purpose, result: { status: 'unreadable' } }],
  ])('copes with a pending result of %j', async (pending, recovered) => {
    files.pendingResult = pending
    expect(await capture.recoverPhoto()).toEqual(recovered)
  })
})
