import { type Notification, notificationSchema } from '@delivery-partner/rules'
import type { z } from 'zod'
import { createFeed, type Feed } from './feed'

/** What a tap needs to know of its notification. */
export const pushTarget = notificationSchema.pick({
  id: true,
  kind: true,
  refId: true,
  messageKey: true,
})
export type PushTarget = z.infer<typeof pushTarget>

export type PushFeed = Feed<Notification>

export interface PushChannel {
  /** Asks for what showing pushes needs. True if they can be shown. */
  register(): Promise<boolean>
  onMessage: PushFeed
  onOpen: Feed<PushTarget>
}

/** In production, pushes come over the stream and the phone shows them itself. */
export const streamPushChannel = (
  stream: PushFeed,
  display: { ask(): Promise<boolean>; onTap: Feed<unknown> },
): PushChannel => ({
  register: display.ask,
  onMessage: stream,
  onOpen: (listener) =>
    display.onTap((data) => {
      const target = pushTarget.safeParse(data).data
      if (target) listener(target)
    }),
})

/** For tests: plays its script on `register`, and `open` stands for a tap. */
export function scriptedPushChannel(script: Notification[]) {
  const messages = createFeed<Notification>()
  const taps = createFeed<PushTarget>()
  const channel: PushChannel = {
    async register() {
      script.forEach(messages.emit)
      return true
    },
    onMessage: messages.listen,
    onOpen: taps.listen,
  }
  return { ...channel, open: taps.emit }
}
