import type { ComponentProps } from 'react'
import { useSettled } from '@/hooks/use-settled'
import { Button } from './button'

/** For a button that appears under the thumb unasked: only a fresh tap counts. */
export function GuardedButton({
  disabled,
  ...props
}: ComponentProps<typeof Button>) {
  const isSettled = useSettled()
  // The key drops a touch that began too early and is still held.
  return (
    <Button
      key={String(isSettled)}
      disabled={disabled || !isSettled}
      {...props}
    />
  )
}
