import { type Ref, useState } from 'react'
import { TextInput, type TextInputProps, View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { useLanguage } from '@/stores/language.store'
import { typeStyle, useColors } from '@/theme'
import { Field, fieldBox, type FieldProps } from './field'
import { Text } from './text'

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'className' | 'style'> {
  prefix?: string
  /** Large digits, for an amount or a phone number. */
  figure?: boolean
  ref?: Ref<TextInput>
}

export function TextField({
  label,
  error,
  hint,
  prefix,
  figure,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const colors = useColors()
  const [active, setActive] = useState(false)
  const type = { figure, variant: figure ? 'subtotal' : 'row' } as const
  // A line height pushes an iOS input's text off centre.
  const { lineHeight, ...font } = typeStyle(type, useLanguage() === 'hi')

  return (
    <Field label={label} error={error} hint={hint}>
      <View className={fieldBox({ error, active })}>
        {prefix ? (
          <Text tone="muted" {...type}>
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accentInk}
          className={twMerge(
            'min-w-0 flex-1 self-stretch px-0 py-3 text-ink web:outline-none',
            props.multiline && 'min-h-24',
          )}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          style={font}
          onFocus={(event) => {
            setActive(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setActive(false)
            onBlur?.(event)
          }}
          {...props}
        />
      </View>
    </Field>
  )
}
