import Check from 'lucide-react-native/icons/check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { use, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Dimensions, Keyboard, Platform, StyleSheet, View } from 'react-native'
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown'
import { twMerge } from 'tailwind-merge'
import { useStore } from 'zustand'
import { shadows, useColors } from '@/theme'
import { Field, fieldBox, type FieldProps } from './field'
import { Icon } from './icon'
import { Inert } from './inert'
import type { Option, SingleChoice } from './option'
import { SheetStack } from './sheet/stack'
import { Text } from './text'
import { Touchable } from './touchable'

const LIST_HEIGHT = 260

interface Item extends Option<string> {
  chosen: boolean
  choose: () => void
}

function ItemRow({ item }: { item: Item }) {
  return (
    <Touchable
      role="radio"
      aria-checked={item.chosen}
      onPress={item.choose}
      className={twMerge(
        'flex-row items-center gap-3 px-4 py-3',
        item.chosen ? 'bg-accent-tint' : 'bg-card',
      )}
    >
      <Text variant="row" strong={item.chosen} className="flex-1">
        {item.label}
      </Text>
      {item.chosen && <Icon icon={Check} tone="accent" />}
    </Touchable>
  )
}

/** In a browser the list is a dialog, and the library gives it no name. */
function nameOpenList(label: string) {
  if (Platform.OS !== 'web') return
  document
    .querySelector('[aria-modal]:not([aria-label])')
    ?.setAttribute('aria-label', label)
}

/**
 * The library's own button and rows take no role or state, so it only places
 * the list, from behind a button of ours.
 */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: FieldProps & SingleChoice<Value> & { placeholder?: string }) {
  const { t } = useTranslation()
  const colors = useColors()
  const anchor = useRef<View>(null)
  const dropdown = useRef<IDropdownRef>(null)
  const [active, setActive] = useState(false)
  const [side, setSide] = useState<'top' | 'bottom'>('bottom')

  // The list is a window of its own, and would cover a sheet that opens later.
  const sheets = useStore(use(SheetStack), (layers) => layers.length)
  useEffect(() => dropdown.current?.close(), [sheets])

  const chosen = options.find((option) => option.value === value)
  const shown = chosen?.label ?? placeholder ?? t('common.choose')

  function open() {
    Keyboard.dismiss()
    anchor.current?.measureInWindow((_x, y, _width, height) => {
      const below = Dimensions.get('window').height - y - height
      setSide(below < y ? 'top' : 'bottom')
      dropdown.current?.open()
    })
  }

  const items = options.map((option) => ({
    ...option,
    chosen: option === chosen,
    choose: () => {
      dropdown.current?.close()
      onChange(option.value)
    },
  }))

  return (
    <Field {...field}>
      <View ref={anchor} collapsable={false}>
        <Inert when={!active} className="absolute inset-0 opacity-0">
          <Dropdown
            ref={dropdown}
            data={items}
            labelField="label"
            valueField="value"
            onChange={(item: Item) => item.choose()}
            onFocus={() => setActive(true)}
            onBlur={() => setActive(false)}
            placeholder=""
            mode="auto"
            dropdownPosition={side}
            inverted={false}
            autoScroll={false}
            maxHeight={LIST_HEIGHT}
            renderRightIcon={() => null}
            flatListProps={{
              role: 'radiogroup',
              accessibilityLabel: field.label,
              initialNumToRender: items.length,
              CellRendererComponent: ItemRow,
              onLayout: () => nameOpenList(field.label),
            }}
            style={StyleSheet.absoluteFill}
            containerStyle={{
              ...shadows.floating,
              marginVertical: 4,
              overflow: 'hidden',
              borderRadius: 12,
              borderWidth: 1,
              borderColor: colors.edge,
              backgroundColor: colors.card,
            }}
          />
        </Inert>
        <Touchable
          aria-label={`${field.label}, ${shown}`}
          aria-expanded={active}
          onPress={open}
          className={fieldBox({ error: field.error, active })}
        >
          <Text
            variant="row"
            tone={chosen ? 'ink' : 'muted'}
            className="flex-1 py-3"
          >
            {shown}
          </Text>
          <Icon icon={ChevronDown} tone="muted" />
        </Touchable>
      </View>
    </Field>
  )
}
