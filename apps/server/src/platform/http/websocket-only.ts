import { IncomingMessage } from 'node:http'

/**
 * Node hands every request with an Upgrade header to the stream, and Java's
 * client sends `Upgrade: h2c` on ordinary calls. Those must reach their routes.
 */
export class UpgradesOnlyToWebSocket extends IncomingMessage {
  declare private asksToUpgrade: boolean

  get upgrade() {
    return (
      this.asksToUpgrade &&
      (this.method === 'CONNECT' ||
        this.headers.upgrade?.toLowerCase() === 'websocket')
    )
  }

  set upgrade(asks: boolean) {
    this.asksToUpgrade = asks
  }
}
