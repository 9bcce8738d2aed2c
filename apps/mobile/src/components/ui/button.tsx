import { cva } from 'class-variance-authority'
import { twMerge } from 'tailwind-merge'
import { type Glyph, Icon } from './icon'
import { Spinner } from './spinner'
import { Text } from './text'
import { Touchable, type TouchableProps } from './touchable'

const button = cva(
  'flex-row items-center justify-center gap-2 rounded-full py-2',
  {
    variants: {
      variant: {
        primary: 'bg-accent',
        secondary: 'border border-edge bg-card',
        danger: 'bg-danger-solid',
        quiet: '',
      },
      size: { large: 'min-h-14 px-5', small: 'min-h-12 px-4' },
      dimmed: { true: 'opacity-50' },
    },
  },
)

const labelTones = {
  primary: 'onAccent',
  secondary: 'ink',
  danger: 'onSolid',
  quiet: 'accent',
} as const

interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string
  onPress: () => void
  variant?: keyof typeof labelTones
  size?: 'large' | 'small'
  icon?: Glyph
  busy?: boolean
}

export type Action = Pick<ButtonProps, 'label' | 'onPress' | 'busy'>

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  busy,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const tone = labelTones[variant]
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={busy || disabled}
      onPress={() => onPress()}
      className={twMerge(
        button({ variant, size, dimmed: disabled && !busy }),
        className,
      )}
      {...props}
    >
      {busy ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon icon={icon} tone={tone} />
      )}
      <Text
        strong
        variant={size === 'large' ? 'row' : 'small'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  )
}
