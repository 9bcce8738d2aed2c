import { SECOND } from '@delivery-partner/rules'

const REPORT_EVERY_MS = 2 * SECOND

const megabytes = (bytes: number) => `${(bytes / 2 ** 20).toFixed(1)} MB`

/** Names a step on stderr, and gives a way to say how far it has got. */
export function startStep(step: string) {
  console.error(`${step}…`)
  let reportedAt = performance.now()
  return (bytes: number, ofBytes?: number) => {
    if (performance.now() - reportedAt < REPORT_EVERY_MS) return
    reportedAt = performance.now()
    const total = ofBytes ? ` of ${megabytes(ofBytes)}` : ''
    console.error(`  ${megabytes(bytes)}${total}`)
  }
}
