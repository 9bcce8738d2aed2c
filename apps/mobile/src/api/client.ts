import { type RefusalBody, SECOND } from '@delivery-partner/rules'
import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios'
import { NoConnection, Refused } from '../utils/failure'

// Android ends a background run after 15 s, so a request must end before that.
const TIMEOUT_MS = 8 * SECOND

/** A few screenfuls; data costs partners money. */
export const PAGE_SIZE = 20

export interface CallOptions extends Pick<
  AxiosRequestConfig,
  'data' | 'params' | 'timeout' | 'onUploadProgress'
> {
  idempotencyKey?: string
  token?: string
}

/** Rejects with `Refused` for a 4xx, and with `NoConnection` for no answer. */
export type Call = <Reply = unknown>(
  line: `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`,
  options?: CallOptions,
) => Promise<Reply>

interface ClientOptions {
  serverUrl: string
  adapter?: AxiosAdapter
  /** Called as a request leaves; what it gives takes the reply's server time. */
  startRoundTrip(): (serverTime: number) => void
}

export function createClient({
  serverUrl,
  adapter,
  startRoundTrip,
}: ClientOptions): Call {
  const http = axios.create({
    baseURL: serverUrl,
    adapter,
    timeout: TIMEOUT_MS,
    validateStatus: null,
  })

  return async (line, { idempotencyKey, token, ...options } = {}) => {
    const [method, url] = line.split(' ')
    const headers = {
      Authorization: token && `Bearer ${token}`,
      'Idempotency-Key': idempotencyKey,
    }
    const endRoundTrip = startRoundTrip()
    const reply = await http
      .request({ method, url, headers, ...options })
      .catch(() => null)

    // A reply without the time came from a proxy or a Wi-Fi sign-in page.
    const serverTime = Number(reply?.headers['x-server-time'])
    if (!reply || !serverTime || typeof reply.data !== 'object')
      throw new NoConnection()
    endRoundTrip(serverTime)

    if (reply.status >= 500)
      throw new Error(`The server answered ${reply.status}`)
    if (reply.status >= 400)
      throw new Refused(reply.status, reply.data as RefusalBody)
    return reply.data
  }
}
