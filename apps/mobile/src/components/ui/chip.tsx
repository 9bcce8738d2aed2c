import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { type Glyph, Icon } from './icon'
import { Text } from './text'
import { tinted, type Tone } from './tone'

interface ChipProps {
  label: string
  tone?: Tone
  icon?: Glyph
}

export function Chip({ label, tone = 'muted', icon }: ChipProps) {
  // The outer row stops the pill from stretching across a column.
  return (
    <View className="shrink flex-row">
      <View
        className={twMerge(
          'shrink flex-row items-center gap-1 rounded-full px-2.5 py-1',
          tinted({ tone }),
        )}
      >
        {icon && <Icon icon={icon} size={14} tone={tone} />}
        <Text strong variant="caption" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  )
}
