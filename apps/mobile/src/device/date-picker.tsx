import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker'
import dayjs from 'dayjs'
import { useState, type ReactNode } from 'react'
import { Keyboard, Platform, TouchableOpacity, View } from 'react-native'
import { succeeds } from '../utils/promises'

/** Each date is a calendar day, written `YYYY-MM-DD`. */
export interface DatePickerProps {
  value: string | null
  onChange: (day: string) => void
  min?: string
  max?: string
  label: string
  /** The field's face, which must not be pressable itself. */
  children: ReactNode
}

// The pickers deal in instants in the phone's zone. No clock change moves noon
// into another day.
const localNoon = (day: string) => dayjs(day).hour(12).toDate()
const localDay = (instant: Date) => dayjs(instant).format('YYYY-MM-DD')

function openingDay({ value, min, max }: DatePickerProps) {
  const day = value || localDay(new Date())
  if (min && day < min) return min
  return max && day > max ? max : day
}

export function DatePicker(props: DatePickerProps) {
  const { value, onChange, min, max, label, children } = props
  const [wheelOpen, setWheelOpen] = useState(false)
  const day = openingDay(props)
  const picker = {
    value: localNoon(day),
    minimumDate: min ? dayjs(min).toDate() : undefined,
    maximumDate: max ? dayjs(max).endOf('day').toDate() : undefined,
    onValueChange: (_: unknown, instant: Date) => onChange(localDay(instant)),
  }

  function open() {
    Keyboard.dismiss()
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker)
    // iOS unfolds a wheel under the field. It reports only turns, so the day
    // that it opens on could otherwise not be chosen.
    if (!wheelOpen && !value) onChange(day)
    setWheelOpen(!wheelOpen)
  }

  return (
    <View>
      <TouchableOpacity
        accessibilityRole="button"
        accessibilityLabel={label}
        accessibilityValue={{ text: value ?? undefined }}
        activeOpacity={0.7}
        onPress={open}
      >
        {children}
      </TouchableOpacity>
      {wheelOpen && <DateTimePicker display="spinner" {...picker} />}
    </View>
  )
}

/** Closes Android's dialog, which covers anything that the app draws. */
export function closeDatePicker() {
  if (Platform.OS === 'android')
    void succeeds(() => DateTimePickerAndroid.dismiss('date'))
}
