import { BROWSER_PROMPT_WAIT_MS, type Access } from './access'
import type { LocationAccess } from './location-access'
import { currentFix } from './position'

const accessByState: Record<PermissionState, Access> = {
  granted: 'granted',
  prompt: 'askable',
  denied: 'blocked',
}

// Safari goes on saying "prompt" after a yes that lasts for one visit.
let allowedThisVisit = false

export async function readLocationAccess(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' })
  const access =
    state === 'prompt' && allowedThisVisit ? 'granted' : accessByState[state]
  return {
    foreground: access,
    background: access,
    precise: true,
    servicesOn: true,
  }
}

export async function askForegroundLocation() {
  const { foreground } = await readLocationAccess()
  if (foreground === 'askable')
    allowedThisVisit = (await currentFix(BROWSER_PROMPT_WAIT_MS)) !== null
  return readLocationAccess()
}

// A browser has no second permission and no switch that a page can reach.
export const askBackgroundLocation = readLocationAccess
export const askToTurnOnLocation = readLocationAccess
