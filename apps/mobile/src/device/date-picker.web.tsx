import { useState, type CSSProperties } from 'react'
import { View } from 'react-native'
import type { DatePickerProps } from './date-picker'
import { succeeds } from '../utils/promises'

const frame: CSSProperties = { position: 'relative', borderRadius: 8 }
const unseenCover: CSSProperties = {
  position: 'absolute',
  inset: 0,
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
}

export function DatePicker({
  value,
  onChange,
  min,
  // With no limit, a browser takes years of six digits.
  max = '9999-12-31',
  label,
  children,
}: DatePickerProps) {
  const [focused, setFocused] = useState(false)
  // A half-typed date reads as empty, and putting `value` back would undo it.
  const [halfTyped, setHalfTyped] = useState(false)
  return (
    <div style={{ ...frame, outline: focused ? 'auto' : 'none' }}>
      <View aria-hidden>{children}</View>
      <input
        type="date"
        aria-label={label}
        value={halfTyped ? '' : (value ?? '')}
        min={min}
        max={max}
        style={unseenCover}
        onChange={({ target }) => {
          setHalfTyped(!target.value)
          if (target.value) onChange(target.value)
        }}
        onClick={({ currentTarget }) =>
          void succeeds(() => currentTarget.showPicker())
        }
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false)
          setHalfTyped(false)
        }}
      />
    </div>
  )
}

export function closeDatePicker() {
  document.querySelector<HTMLElement>('input[type=date]:focus')?.blur()
}
