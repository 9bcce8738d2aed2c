import { View, type ViewProps } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { shadows } from '@/theme'
import { Heading } from './heading'
import { Touchable } from './touchable'

interface CardProps extends ViewProps {
  title?: string
  onPress?: () => void
}

export function Card({ title, className, children, ...props }: CardProps) {
  const Frame = props.onPress ? Touchable : View
  return (
    <Frame
      className={twMerge(
        'gap-2 rounded-2xl border border-line bg-card p-4',
        className,
      )}
      style={shadows.card}
      {...props}
    >
      {title ? <Heading>{title}</Heading> : null}
      {children}
    </Frame>
  )
}
