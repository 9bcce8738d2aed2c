import { cva } from 'class-variance-authority'
import { type Ref, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, TextInput, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated'
import { readCode } from '@/utils/read-code'
import { FieldError } from './field'
import { Text } from './text'

const SWINGS = [-10, 10, -6, 6, 0]

const box = cva(
  'min-h-14 flex-1 items-center justify-center rounded-xl bg-card py-2',
  {
    variants: {
      state: {
        empty: 'border border-edge',
        next: 'border-2 border-accent-ink',
        filled: 'border-2 border-accent',
        invalid: 'border-2 border-danger',
      },
    },
  },
)

interface CodeBoxesProps {
  label: string
  length: number
  value: string
  onChange: (digits: string) => void
  onComplete?: (code: string) => void
  /** The boxes shake whenever this appears or changes. */
  error?: string
  autoFocus?: boolean
  editable?: boolean
  ref?: Ref<TextInput>
}

function useShake(error: string | undefined) {
  const offset = useSharedValue(0)
  useEffect(() => {
    if (!error) return
    const swings = SWINGS.map((to) => withTiming(to, { duration: 55 }))
    offset.set(withSequence(...swings))
  }, [error, offset])
  return useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))
}

export function CodeBoxes({
  label,
  length,
  value,
  onChange,
  onComplete,
  error,
  ...props
}: CodeBoxesProps) {
  const { t } = useTranslation()
  const [active, setActive] = useState(false)
  const [unclearPaste, setUnclearPaste] = useState(false)
  const problem = unclearPaste
    ? t('common.unclearCode', { digits: length })
    : error
  const shake = useShake(problem)

  function read(text: string) {
    const digits = readCode(text, value, length)
    // One stray key needs no message.
    setUnclearPaste(digits === null && text.length > value.length + 1)
    if (digits === null || digits === value) return
    onChange(digits)
    if (digits.length === length) onComplete?.(digits)
  }

  function stateAt(place: number) {
    if (problem) return 'invalid'
    if (place < value.length) return 'filled'
    return active && place === value.length ? 'next' : 'empty'
  }

  return (
    <View className="gap-2">
      <Animated.View style={shake}>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length }, (_, place) => (
            <View key={place} className={box({ state: stateAt(place) })}>
              <Text figure variant="total">
                {value[place] ?? ' '}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(problem)}
          value={value}
          onChangeText={read}
          onFocus={() => setActive(true)}
          onBlur={() => setActive(false)}
          inputMode="numeric"
          autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
          caretHidden
          // iOS gives no touches, and so no paste menu, to a view with no opacity.
          className="absolute inset-0 p-0 text-transparent opacity-[0.02] web:outline-none"
          // Tiny digits put the caret after the last one, wherever a tap lands.
          style={{ fontSize: Platform.OS === 'web' ? 16 : 1 }}
          {...props}
        />
      </Animated.View>
      <FieldError error={problem} />
    </View>
  )
}
