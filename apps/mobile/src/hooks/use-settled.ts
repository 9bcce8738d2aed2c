import { useEffect, useState } from 'react'

// Longer than a double tap, and than the time that it takes to stop a finger.
const SETTLE_MS = 600

/** False for a moment after mounting, while a tap could be meant for something else. */
export function useSettled() {
  const [isSettled, setSettled] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLE_MS)
    return () => clearTimeout(timer)
  }, [])
  return isSettled
}
