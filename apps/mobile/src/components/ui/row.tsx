import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { Children, type PropsWithChildren, type ReactNode } from 'react'
import { View } from 'react-native'
import { Card } from './card'
import { Heading } from './heading'
import { type Glyph, Icon, IconTile } from './icon'
import { Text } from './text'
import type { Tone } from './tone'
import { Touchable } from './touchable'

export function RowGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>) {
  return (
    <View className="gap-2">
      {title ? (
        <Heading variant="small" tone="muted" className="px-1 pt-1">
          {title}
        </Heading>
      ) : null}
      <Card className="gap-0 overflow-hidden p-0">
        {Children.map(Children.toArray(children), (row, place) => (
          <>
            {place > 0 && <View className="ml-4 h-px bg-line" />}
            {row}
          </>
        ))}
      </Card>
    </View>
  )
}

interface RowProps {
  label: string
  hint?: string
  value?: string
  icon?: Glyph
  tone?: Tone
  /** A chip, or a control if the row itself cannot be pressed. */
  trailing?: ReactNode
  onPress?: () => void
}

export function Row({
  label,
  hint,
  value,
  icon,
  tone,
  trailing,
  onPress,
}: RowProps) {
  const Frame = onPress ? Touchable : View
  return (
    <Frame
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 px-4 py-3"
    >
      {icon && <IconTile icon={icon} size={36} tone={tone} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="row" className="shrink">
            {label}
          </Text>
          {value ? (
            <Text variant="small" tone="muted" className="shrink">
              {value}
            </Text>
          ) : null}
          {trailing}
        </View>
        {hint ? (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon icon={ChevronRight} size={18} tone="muted" />}
    </Frame>
  )
}
