import type {
  Notification,
  Offer,
  OfferEnding,
  Point,
} from '@delivery-partner/rules'
import type { AxiosAdapter } from 'axios'
import type { Refused } from '../utils/failure'
import type { PushChannel, PushFeed, PushTarget } from './push-channel'

export interface Fix extends Point {
  accuracyM: number | null
  /** Epoch milliseconds on the phone's clock. */
  time: number
  mocked?: boolean
}

export type OfferOutcome =
  | OfferEnding
  | 'accepted'
  | 'went_offline'
  /** The server no longer has it, and the phone did not hear why. */
  | 'gone'
  /** It is over, and the result of its accept is about to be known. */
  | 'finding_out'
  /** It is over, and the server cannot be asked what its accept came to. */
  | 'unsure'

/** What the partner should be told or shown. */
export type News =
  | { type: 'offer_opened'; offer: Offer }
  | { type: 'offer_closed'; offer: Offer; outcome: OfferOutcome }
  | { type: 'order_won'; orderId: string }
  | { type: 'notified'; notification: Notification }
  | { type: 'push_opened'; target: PushTarget }
  | { type: 'tapped_offer_gone' }
  | { type: 'step_refused'; refusal: Refused }
  | { type: 'storage_failed' }
  | { type: 'session_refused' }
  | { type: 'signed_out'; notificationIds: string[] }

/** All that this folder needs of a device, so that a simulation can be one. */
export interface Phone {
  serverUrl: string
  /** In place of the platform's own HTTP. */
  adapter?: AxiosAdapter
  openSocket(
    url: string,
  ): Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'>
  pushChannel(stream: PushFeed): PushChannel

  storage: {
    getItem(key: string): Promise<string | null>
    setItem(key: string, text: string): Promise<void>
    removeItem(key: string): Promise<void>
  }
  vault: {
    read(): Promise<string | null>
    write(text: string): Promise<void>
    clear(): Promise<void>
  }

  /** The phone's own clock, which may be set wrong. */
  now(): number
  /** Milliseconds on a clock that cannot be set, but stops while the phone sleeps. */
  uptime(): number
  /** Gives a way to cancel. In the background it may never fire. */
  setTimer(action: () => void, ms: number): () => void
  random(): number
  randomId(): string

  isInFront(): boolean
  /** How often positions are wanted; null for never. */
  track(everyMs: number | null): void
  tell(news: News): Promise<unknown> | void
}
