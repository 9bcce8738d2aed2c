import { ScrollView, View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import type { SingleChoice } from './option'
import { Text } from './text'
import { Touchable } from './touchable'

interface PillProps {
  label: string
  chosen: boolean
  onPress: () => void
}

function Pill({ label, chosen, onPress }: PillProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      className="grow justify-center rounded-full py-1"
    >
      <View
        className={twMerge(
          'min-h-10 items-center justify-center rounded-full border px-3.5 py-1.5',
          chosen ? 'border-accent bg-accent' : 'border-line bg-card',
        )}
      >
        <Text strong variant="small" tone={chosen ? 'onAccent' : 'muted'}>
          {label}
        </Text>
      </View>
    </Touchable>
  )
}

/** Reaches through the page's margins, so that it scrolls from edge to edge. */
export function FilterPills<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SingleChoice<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="grow gap-2 px-4"
    >
      {options.map((option) => (
        <Pill
          key={option.value}
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  )
}
