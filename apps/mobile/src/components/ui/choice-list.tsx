import { cva } from 'class-variance-authority'
import { View } from 'react-native'
import { FieldError } from './field'
import { type Glyph, Icon } from './icon'
import type { SingleChoice } from './option'
import { Text } from './text'
import { Touchable } from './touchable'

const card = cva(
  'min-h-14 flex-row items-center gap-3 rounded-xl border-[1.5px] px-4 py-3',
  {
    variants: {
      chosen: {
        true: 'border-accent bg-accent-tint',
        false: 'border-line bg-card',
      },
    },
  },
)

const dot = cva('size-5 items-center justify-center rounded-full', {
  variants: { chosen: { true: 'bg-accent', false: 'border-2 border-edge' } },
})

type ChoiceListProps<Value extends string> = SingleChoice<
  Value,
  { hint?: string; icon?: Glyph }
> & { error?: string }

export function ChoiceList<Value extends string>({
  label,
  options,
  value,
  onChange,
  error,
}: ChoiceListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {options.map((option) => {
        const chosen = option.value === value
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={card({ chosen })}
          >
            {option.icon && (
              <Icon icon={option.icon} tone={chosen ? 'accent' : 'muted'} />
            )}
            <View className="flex-1">
              <Text variant="row" strong={chosen}>
                {option.label}
              </Text>
              {option.hint ? (
                <Text variant="small" tone="muted">
                  {option.hint}
                </Text>
              ) : null}
            </View>
            <View className={dot({ chosen })}>
              {chosen && <View className="size-2 rounded-full bg-on-accent" />}
            </View>
          </Touchable>
        )
      })}
      <FieldError error={error} />
    </View>
  )
}
