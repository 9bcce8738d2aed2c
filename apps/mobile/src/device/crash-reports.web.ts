// The browser build carries no Sentry: its errors stay in the console.

export function startCrashReports() {}

export function setCrashPartner() {}

export const reportError = (error: unknown) => console.error(error)
