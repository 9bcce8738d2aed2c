import type { ReactNode } from 'react'
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form'
import { causeText } from '@/i18n'

interface PickedProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  children: (picker: {
    value: string
    onChange: (value: string) => void
    error?: string
  }) => ReactNode
}

/** Joins a picker to a form. A choice is whole, so it is checked at once. */
export function Picked<Values extends FieldValues, Output>({
  children,
  ...props
}: PickedProps<Values, Output>) {
  const { field, fieldState } = useController(props)
  const cause = fieldState.error?.message
  return children({
    value: field.value,
    error: cause && causeText(cause),
    onChange(value) {
      field.onChange(value)
      field.onBlur()
    },
  })
}
