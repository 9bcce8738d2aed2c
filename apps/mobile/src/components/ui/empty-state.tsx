import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { type Action, Button } from './button'
import { type Glyph, IconTile } from './icon'
import { Text } from './text'

export interface EmptyStateProps {
  icon: Glyph
  title: string
  hint?: string
  action?: Action
  /** Without the icon, for a place with little room. */
  compact?: boolean
}

export function EmptyState({
  icon,
  title,
  hint,
  action,
  compact,
}: EmptyStateProps) {
  return (
    <View
      className={twMerge(
        'grow items-center justify-center gap-4 px-4',
        !compact && 'py-10',
      )}
    >
      {!compact && <IconTile icon={icon} size={72} tone="muted" />}
      <View role="status" className="gap-1 self-stretch">
        <Text
          strong
          variant={compact ? 'body' : 'heading'}
          className="text-center"
        >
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
