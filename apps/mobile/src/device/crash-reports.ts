import { scrub } from './crash-scrubber'

let sentry: typeof import('@sentry/react-native') | undefined

export function startCrashReports() {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN
  if (!dsn) return
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- without a DSN, start-up does not pay for loading it
  sentry = require('@sentry/react-native')
  sentry?.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs are copied to the native side, whose crashes skip both hooks.
    beforeBreadcrumb: scrub,
    beforeSend: scrub,
  })
}

export function setCrashPartner(id: string | null) {
  sentry?.setUser(id ? { id } : null)
}

export function reportError(error: unknown) {
  sentry?.captureException(error)
}
