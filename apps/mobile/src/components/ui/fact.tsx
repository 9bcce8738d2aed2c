import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from './text'

/** A value under its label. Two fit side by side in a wrapping row. */
export function Fact({
  label,
  value,
}: {
  label: string
  value: string | ReactElement
}) {
  return (
    <View accessible className="min-w-[45%] max-w-full grow basis-[45%]">
      <Text variant="caption" tone="muted" strong>
        {label}
      </Text>
      {typeof value === 'string' ? <Text strong>{value}</Text> : value}
    </View>
  )
}
