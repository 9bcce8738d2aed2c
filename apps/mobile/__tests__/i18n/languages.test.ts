import { en } from '@/i18n/en'
import { hi } from '@/i18n/hi'

const texts = (node, path = []) =>
  typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) =>
        texts(child, [...path, key]),
      )

const placeholdersByKey = (language) =>
  Object.fromEntries(
    texts(language).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{.*?}}/g))].sort(),
    ]),
  )

test('English and Hindi have the same keys and placeholders', () => {
  expect(placeholdersByKey(hi)).toEqual(placeholdersByKey(en))
})

test('no text is blank', () => {
  expect(texts({ en, hi }).filter(([, text]) => !text.trim())).toEqual([])
})
