import type { Duplex } from 'node:stream'
import { streamCloseCodes } from '@delivery-partner/rules'
import { WebSocket } from 'ws'

const MOST_UNSENT_BYTES = 256 * 1024
// A phone sends one frame to sign in, and after that only answers pings.
const MOST_FRAMES_PER_TICK = 50

export interface Session {
  id: string
  partnerId: string
}

// State lives on the socket, not in closures, to keep an idle phone cheap.
export class PhoneSocket extends WebSocket {
  connection: Duplex | null = null
  session: Session | null = null
  isSubscribed = false
  owesPong = false
  ageTicks = 0
  framesThisTick = 0

  countFrame() {
    if (++this.framesThisTick > MOST_FRAMES_PER_TICK) this.terminate()
  }

  /** A phone that stops reading is dropped; it refetches when it is back. */
  deliver(frame: string) {
    if (this.bufferedAmount > MOST_UNSENT_BYTES) return this.terminate()
    // The frames of one commit leave in one packet.
    this.connection?.cork()
    this.send(frame)
    process.nextTick(() => this.connection?.uncork())
  }

  /** Every WebSocket client answers a ping by itself, unless its link is dead. */
  checkLink() {
    if (this.owesPong) return this.terminate()
    this.owesPong = true
    this.ping()
  }

  refuseToken() {
    this.close(streamCloseCodes.tokenRefused)
  }
}
