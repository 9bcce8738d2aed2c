import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import type { TextTone } from './text'
import { tinted, type Tone, useToneColor } from './tone'

/**
 * Import each from its own file, such as 'lucide-react-native/icons/bell'.
 * The package's index would put every icon in the bundle.
 */
export type Glyph = LucideIcon

interface IconProps {
  icon: Glyph
  size?: number
  tone?: TextTone
}

export function Icon({ icon: Drawing, size = 20, tone = 'ink' }: IconProps) {
  const color = useToneColor(tone)
  return (
    <View aria-hidden>
      <Drawing size={size} color={color} />
    </View>
  )
}

interface IconTileProps {
  icon: Glyph
  size?: number
  tone?: Tone
}

export function IconTile({ icon, size = 40, tone = 'accent' }: IconTileProps) {
  return (
    <View
      className={twMerge(
        'items-center justify-center rounded-full',
        tinted({ tone }),
      )}
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} size={size / 2} tone={tone} />
    </View>
  )
}
