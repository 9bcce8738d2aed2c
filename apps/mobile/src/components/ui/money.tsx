import { formatRupeeChange, formatRupees } from '@delivery-partner/rules'
import { Text, type TextProps } from './text'

interface MoneyProps extends Omit<TextProps, 'children' | 'figure'> {
  paise: number
  /** Also marks a gain with a plus. */
  signed?: boolean
}

export function Money({ paise, signed, ...props }: MoneyProps) {
  return (
    <Text figure {...props}>
      {signed ? formatRupeeChange(paise) : formatRupees(paise)}
    </Text>
  )
}
