import type { TextInputProps } from 'react-native'

const asTyped = {
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'off',
} as const

export const keypads = {
  name: { ...asTyped, autoCapitalize: 'words' },
  digits: { ...asTyped, inputMode: 'numeric' },
  phone: { ...asTyped, inputMode: 'tel' },
  lettersAndDigits: { ...asTyped, autoCapitalize: 'characters' },
} as const satisfies Record<string, TextInputProps>
