/** `askable`: a prompt can still be shown. `blocked`: only settings help. */
export type Access = 'granted' | 'askable' | 'blocked'

/** A browser's prompt can stay open, unanswered, for ever. */
export const BROWSER_PROMPT_WAIT_MS = 4000

export function accessOf(permission: {
  status: string
  granted: boolean
  canAskAgain: boolean
}): Access {
  if (permission.status === 'granted') return 'granted'
  // Android shows no prompt for what is granted, yet switched off in settings.
  return permission.canAskAgain && !permission.granted ? 'askable' : 'blocked'
}
