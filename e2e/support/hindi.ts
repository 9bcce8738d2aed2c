import { readdirSync, readFileSync } from 'node:fs'

const folder = new URL('../../apps/mobile/src/i18n/', import.meta.url)
const read = (path) => JSON.parse(readFileSync(new URL(path, folder)))

const pairsIn = (english, hindi) =>
  typeof english === 'string'
    ? [[english, hindi]]
    : Object.keys(english).flatMap((key) => pairsIn(english[key], hindi[key]))

const translations = new Map(
  readdirSync(new URL('en', folder))
    .filter((file) => file.endsWith('.json'))
    .flatMap((file) => pairsIn(read(`en/${file}`), read(`hi/${file}`))),
)

/** The app's Hindi for one of its English texts; anything else stays as it is. */
export const inHindi = (english) => translations.get(english) ?? english
