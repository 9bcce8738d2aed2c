import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from './text'

interface DetailRowProps {
  label: string
  value: string | ReactElement
}

/** A value too long for the line moves under its label. */
export function DetailRow({ label, value }: DetailRowProps) {
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-x-4"
    >
      <Text tone="muted" className="shrink">
        {label}
      </Text>
      {typeof value === 'string' ? (
        <Text strong className="shrink">
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  )
}
