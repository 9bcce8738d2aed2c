import { View } from 'react-native'
import { type Action, Button } from './button'
import { type Glyph, IconTile } from './icon'
import { Text } from './text'

export interface EmptyStateProps {
  icon: Glyph
  title: string
  hint?: string
  action?: Action
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-4 px-4 py-10">
      <IconTile icon={icon} size={72} tone="muted" />
      <View role="status" className="gap-1 self-stretch">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        {hint ? (
          <Text variant="small" tone="muted" className="text-center">
            {hint}
          </Text>
        ) : null}
      </View>
      {action && (
        <Button size="small" className="max-w-full px-8" {...action} />
      )}
    </View>
  )
}
