import { createHash } from 'node:crypto'

/** The same seed gives the same draws. */
export function createChance(seed) {
  let draws = 0
  const bytes = () => createHash('md5').update(`${seed} ${draws++}`).digest()
  const share = () => bytes().readUInt32BE() / 2 ** 32
  const between = (low, high) => low + Math.floor(share() * (high - low + 1))

  return {
    share,
    between,
    id: () => bytes().toString('hex'),
    of: (likelihood = 0) => share() < likelihood,

    /** One of the names, each as likely as its weight. */
    among(weights) {
      const names = Object.entries(weights).flatMap(([name, weight]) =>
        Array(weight).fill(name),
      )
      return names[between(0, names.length - 1)]
    },
  }
}
