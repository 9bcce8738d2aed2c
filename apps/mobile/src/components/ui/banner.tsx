import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { type Action, Button } from './button'
import { type Glyph, Icon } from './icon'
import { Text } from './text'
import { tinted, type Tone } from './tone'

interface BannerProps {
  text: string
  icon: Glyph
  tone?: Tone
  action?: Action
}

export function Banner({ text, icon, tone = 'warning', action }: BannerProps) {
  return (
    <View
      className={twMerge(
        'flex-row flex-wrap items-center justify-end gap-x-3 rounded-xl px-3 py-2',
        tinted({ tone }),
      )}
    >
      <View
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        className="grow basis-48 flex-row items-center gap-2.5 py-1"
      >
        <Icon icon={icon} tone={tone} />
        <Text variant="small" tone={tone} className="flex-1">
          {text}
        </Text>
      </View>
      {action && (
        <Button
          variant="secondary"
          size="small"
          className="shrink border-0"
          {...action}
        />
      )}
    </View>
  )
}
