import type { z } from 'zod'
import { NotStored } from '../utils/failure'
import { oneAtATime } from '../utils/promises'
import type { Phone } from './phone'

/** Raise it only together with a migration of what phones already hold. */
export const STORAGE_FORMAT = 1

export const pack = (value: unknown) =>
  JSON.stringify({ format: STORAGE_FORMAT, value })

/** Undefined for text that is damaged, or of another format. */
export function unpack<Value>(text: string, shape: z.ZodType<Value>) {
  try {
    const { format, value } = JSON.parse(text)
    return format === STORAGE_FORMAT ? shape.parse(value) : undefined
  } catch {
    return undefined
  }
}

interface SavedOptions<Value> {
  shape: z.ZodType<Value>
  empty: NoInfer<Value>
  onChange?(value: NoInfer<Value>): void
  /** Unsent work, which waits for its partner to sign in again. */
  outlastsSignOut?: boolean
}

/** Values that survive a restart, each under one key that names its partner. */
export function createShelf(phone: Phone, partnerId: string) {
  const inTurn = oneAtATime()
  const entries: {
    key: string
    outlastsSignOut?: boolean
    read(): Promise<void>
  }[] = []
  let hasWarned = false
  let isClosed = false

  function warn() {
    if (!hasWarned) void phone.tell({ type: 'storage_failed' })
    hasWarned = true
  }

  function saved<Value>(
    name: string,
    { shape, empty, onChange, outlastsSignOut }: SavedOptions<Value>,
  ) {
    const key = `partner.${partnerId}.${name}`
    let value = empty
    let wasRead = false

    function show(next: Value) {
      value = next
      if (!isClosed) onChange?.(next)
    }

    async function read() {
      const text = await phone.storage.getItem(key)
      wasRead = true
      const stored = text === null ? empty : unpack(text, shape)
      if (stored !== undefined) return show(stored)
      warn()
      await phone.storage.removeItem(key)
    }

    async function recover() {
      if (outlastsSignOut && !wasRead) await read()
    }

    async function write(latest: () => Value) {
      await recover()
      if (!isClosed) await phone.storage.setItem(key, pack(latest()))
    }

    entries.push({ key, outlastsSignOut, read })
    return {
      get: () => value,

      /** Reads unsent work that was unreadable at launch. Until then it is not written over. */
      recover: async () => wasRead || inTurn(recover).catch(warn),

      /** Takes effect at once, and is stored if it can be. */
      set(next: Value) {
        show(next)
        return inTurn(() => write(() => value)).catch(warn)
      },

      /** Takes effect only once it is stored. `change` runs twice, so it must be pure. */
      commit: (change: (value: Value) => Value) =>
        inTurn(async () => {
          await write(() => change(value)).catch(() =>
            Promise.reject(new NotStored()),
          )
          show(change(value))
        }),
    }
  }

  return {
    saved,

    load: () =>
      inTurn(() => Promise.all(entries.map(({ read }) => read().catch(warn)))),

    close: ({ forgetAll }: { forgetAll: boolean }) =>
      inTurn(() => {
        isClosed = true
        const gone = entries.filter(
          (entry) => forgetAll || !entry.outlastsSignOut,
        )
        return Promise.allSettled(
          gone.map(({ key }) => phone.storage.removeItem(key)),
        )
      }),
  }
}

export type Shelf = ReturnType<typeof createShelf>
