import { hash } from 'node:crypto'
import { once } from 'node:events'
import { because, limits } from '@delivery-partner/rules'
import type { MultipartFile } from '@fastify/multipart'
import type { FastifyRequest } from 'fastify'
import { z } from 'zod'
import { invalidInput, Refusal } from '../platform/refusal'

const FORM_LIMITS = {
  fileSize: limits.fileBytes,
  files: 2,
  fields: 8,
  fieldSize: 4096,
}

const SIGNATURES = {
  'image/jpeg': /^\xff\xd8\xff/,
  // Some sites put a byte order mark or blank lines first, which readers allow.
  'application/pdf': /^(?:\xef\xbb\xbf)?\s*%PDF-/,
}

export class UploadedFile {
  constructor(
    readonly bytes: Buffer,
    readonly contentType: string,
  ) {}

  /** Stands for the file where a retried request is compared with the first. */
  toJSON() {
    return hash('sha256', this.bytes)
  }
}

const file = z.instanceof(UploadedFile, because('required')).meta({
  type: 'string',
  format: 'binary',
  description: 'JPEG or PDF, 5 MB at most',
})

export const uploadForm = z.object({
  number: z.string().optional(),
  licenceExpiry: z.string().optional(),
  front: file,
  back: file.optional(),
})
export type UploadForm = z.infer<typeof uploadForm>

async function readFile(part: MultipartFile) {
  // `toBuffer` alone would read an oversized file to its end before failing.
  const bytes = part.file.truncated
    ? null
    : await Promise.race([
        part.toBuffer(),
        once(part.file, 'limit').then(() => null),
      ])
  if (!bytes) throw invalidInput({ [part.fieldname]: 'file_size' })
  // How a form sends a file that was not chosen.
  if (!bytes.length && !part.filename) return undefined

  const start = bytes.toString('latin1', 0, 1024)
  const match = Object.entries(SIGNATURES).find(([, signature]) =>
    signature.test(start),
  )
  if (!match) throw invalidInput({ [part.fieldname]: 'file_type' })
  return new UploadedFile(bytes, match[0])
}

/** Reads a multipart request into its body, judging each file by its bytes. */
export async function readUploadForm(request: FastifyRequest) {
  const form: Record<string, unknown> = {}
  try {
    for await (const part of request.parts({ limits: FORM_LIMITS })) {
      if (part.fieldname in form)
        throw invalidInput({ [part.fieldname]: 'send this once only' })
      form[part.fieldname] =
        part.type === 'file' ? await readFile(part) : part.value || undefined
    }
  } catch (error) {
    // Discard the rest, or a client that is still sending never sees the refusal.
    request.raw.unpipe().resume()
    throw error instanceof Refusal
      ? error
      : invalidInput({
          body: 'send a whole multipart form, with two files at most',
        })
  }
  request.body = form
}
