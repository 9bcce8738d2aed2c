import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

/** Stands in for `aria-live`, which iOS lacks. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
