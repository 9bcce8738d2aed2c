import { cva, type VariantProps } from 'class-variance-authority'
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native'
import { twMerge } from 'tailwind-merge'
import { useLanguage } from '@/stores/language.store'
import { typeStyle, type Typography } from '@/theme'

const text = cva('', {
  variants: {
    tone: {
      ink: 'text-ink',
      muted: 'text-muted',
      accent: 'text-accent-ink',
      success: 'text-success',
      warning: 'text-warning',
      danger: 'text-danger',
      onAccent: 'text-on-accent',
      onSolid: 'text-on-solid',
    },
  },
})

export type TextTone = NonNullable<VariantProps<typeof text>['tone']>

export interface TextProps extends NativeTextProps, Typography {
  tone?: TextTone
}

export function Text({
  variant,
  strong,
  figure,
  tone = 'ink',
  className,
  style,
  ...props
}: TextProps) {
  const hindi = useLanguage() === 'hi'
  return (
    <NativeText
      className={twMerge(text({ tone }), className)}
      style={[
        typeStyle(
          { variant, strong, figure },
          hindi,
          props.maxFontSizeMultiplier,
        ),
        style,
      ]}
      {...props}
    />
  )
}
