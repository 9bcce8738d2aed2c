import { shadows } from '@/theme'
import { type Glyph, Icon } from './icon'
import { Touchable } from './touchable'

interface RoundActionProps {
  icon: Glyph
  label: string
  onPress: () => void
}

export function RoundAction({ icon, label, onPress }: RoundActionProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="size-16 items-center justify-center rounded-full bg-accent"
      style={shadows.floating}
    >
      <Icon icon={icon} size={26} tone="onAccent" />
    </Touchable>
  )
}
