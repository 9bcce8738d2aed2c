import { expect, test } from 'vitest'
import { optionalReasonText, personName, reasonText } from './text'

test.each([
  'Imran',
  'K. S. Lakshmi',
  'Joseph D’Cruz',
  'Arjun S/O Velu',
  'ਗੁਰਪ੍ਰੀਤ ਕੌਰ',
  'محمد عارف',
  'രാജന്\u200d പിള്ള',
  'ರಾಜ್\u200cಕುಮಾರ್',
])('the name %j is kept as typed', (name) => {
  expect(personName.parse(name)).toBe(name)
})

test.each([
  '\tAsha\u00a0 Rao\r\n',
  '\u2068Asha Rao\u2069',
  'Asha\u200c \u200dRao',
  'As\u00adha Rao\0',
  'Asha Rao\ud83d',
])('%j is Asha Rao', (typed) => {
  expect(personName.parse(typed)).toBe('Asha Rao')
})

test.each([
  ['\u3164', 'required'],
  ['...', 'name_letters'],
  ['८१२३४', 'name_letters'],
  ['a'.repeat(101), 'too_long'],
])('the name %j is refused: %s', (typed, cause) => {
  expect(personName.safeParse(typed).error?.issues).toMatchObject([
    { message: cause },
  ])
})

test.each(['', ' \n', '\u00a0\u200d', null])('%j is no reason', (typed) => {
  expect(reasonText.safeParse(typed).error?.issues).toMatchObject([
    { message: 'required' },
  ])
  expect(optionalReasonText.parse(typed)).toBeUndefined()
})
