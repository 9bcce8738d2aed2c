import { Text, type TextProps } from './text'

/** Level 1 is a screen's title, and level 2 a section's. */
export function Heading({
  level = 2,
  ...props
}: TextProps & { level?: 1 | 2 }) {
  return (
    <Text
      strong
      role="heading"
      aria-level={level}
      variant={level === 1 ? 'heading' : 'row'}
      {...props}
    />
  )
}
