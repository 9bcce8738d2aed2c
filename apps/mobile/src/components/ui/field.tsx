import { cva } from 'class-variance-authority'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { Icon } from './icon'
import { Text } from './text'
import { useAnnouncement } from './use-announcement'

const box = cva('min-h-14 flex-row items-center gap-2 rounded-lg bg-card', {
  variants: {
    // The padding gives back what the thicker border takes.
    state: {
      resting: 'border border-edge px-[13px]',
      active: 'border-2 border-accent-ink px-3',
      invalid: 'border-2 border-danger px-3',
    },
  },
})

/** The classes of an input's outline. */
export const fieldBox = ({
  error,
  active,
}: {
  error?: string
  active?: boolean
}) => box({ state: error ? 'invalid' : active ? 'active' : 'resting' })

export function FieldError({ error }: { error?: string }) {
  useAnnouncement(error)
  if (!error) return null
  return (
    <View
      role="alert"
      aria-live="polite"
      className="flex-row items-center gap-1.5"
    >
      <Icon icon={CircleAlert} size={16} tone="danger" />
      <Text variant="small" tone="danger" className="flex-1">
        {error}
      </Text>
    </View>
  )
}

export interface FieldProps {
  label: string
  error?: string
  hint?: string
}

/** A label above any input, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <View className="gap-1.5">
      <Text strong variant="small">
        {label}
      </Text>
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  )
}
