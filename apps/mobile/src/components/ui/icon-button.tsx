import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { type Glyph, Icon } from './icon'
import { Text, type TextTone } from './text'
import { Touchable } from './touchable'

const HIGHEST_COUNT = 99

interface IconButtonProps {
  icon: Glyph
  label: string
  onPress: () => void
  tone?: TextTone
  count?: number
  disabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  count = 0,
  disabled,
}: IconButtonProps) {
  const { t } = useTranslation()
  const badge = count > HIGHEST_COUNT ? `${HIGHEST_COUNT}+` : count
  return (
    <Touchable
      aria-label={
        count > 0 ? t('common.labelWithCount', { label, badge }) : label
      }
      disabled={disabled}
      onPress={() => onPress()}
      className={twMerge(
        'size-12 items-center justify-center rounded-full',
        disabled && 'opacity-50',
      )}
    >
      <View className="size-11 items-center justify-center rounded-full border border-line bg-card">
        <Icon icon={icon} tone={tone} />
      </View>
      {count > 0 && (
        <View className="absolute right-0 top-0 min-h-5 min-w-5 items-center justify-center rounded-full bg-danger-solid px-1">
          <Text
            figure
            variant="caption"
            tone="onSolid"
            maxFontSizeMultiplier={1.3}
          >
            {badge}
          </Text>
        </View>
      )}
    </Touchable>
  )
}
