import Check from 'lucide-react-native/icons/check'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { Icon } from './icon'
import { Text } from './text'
import { Touchable } from './touchable'

interface CheckboxProps {
  label: string
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
}

export function Checkbox({ label, value, onChange, disabled }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={twMerge(
        'flex-row items-center gap-3 py-2',
        disabled && 'opacity-50',
      )}
    >
      <View
        className={twMerge(
          'size-7 items-center justify-center rounded-lg border-2',
          value ? 'border-accent bg-accent' : 'border-edge bg-card',
        )}
      >
        {value && <Icon icon={Check} tone="onAccent" />}
      </View>
      <Text variant="row" className="flex-1">
        {label}
      </Text>
    </Touchable>
  )
}
