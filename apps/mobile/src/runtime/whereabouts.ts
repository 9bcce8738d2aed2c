import { SECOND } from '@delivery-partner/rules'
import { Platform } from 'react-native'
import { currentFix, type Fix } from '@/device/position'
import { usePermissions } from '@/stores/permissions.store'
import { Refused } from '@/utils/failure'
import { account } from './this-phone'

const FIX_PATIENCE_MS = 3 * SECOND

let mayBeDemo = Platform.OS === 'web'

/** The demo server's stand-in for a browser that gives no position. */
export async function demoFix(): Promise<Fix | null> {
  if (mayBeDemo && !usePermissions.getState().demoPosition)
    await account.demo().then(
      ({ position }) => usePermissions.setState({ demoPosition: position }),
      (error: unknown) => (mayBeDemo = !(error instanceof Refused)),
    )
  const { demoPosition } = usePermissions.getState()
  return (
    demoPosition && {
      ...demoPosition,
      accuracyM: null,
      time: Date.now(),
      mocked: true,
    }
  )
}

/** Real fixes when there are any, which also ends the stand-in. */
export async function orDemoFix(fixes: Fix[]) {
  if (!fixes.length) return [await demoFix()].filter((fix) => fix !== null)
  if (usePermissions.getState().demoPosition)
    usePermissions.setState({ demoPosition: null })
  return fixes
}

export async function whereabouts() {
  const fix = await currentFix(FIX_PATIENCE_MS)
  const [best = null] = await orDemoFix(fix ? [fix] : [])
  return best
}
