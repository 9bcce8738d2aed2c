import { coalesced, succeeds } from '../utils/promises'

interface Listeners<Name> {
  onOutcome(name: Name, isDone: boolean): void
  onProgress(isCaughtUp: boolean): void
}

/** Named chores that are each owed until they succeed once. */
export function createCatchUp<Name extends string>(
  chores: Record<Name, () => Promise<unknown>>,
  { onOutcome, onProgress }: Listeners<Name>,
) {
  const names = Object.keys(chores) as Name[]
  const owed = new Set<Name>()
  let running = 0
  const report = () => onProgress(!running && !owed.size)

  const runners = new Map(
    names.map((name) => [
      name,
      coalesced(async () => {
        owed.delete(name)
        const isDone = await succeeds(chores[name])
        if (!isDone) owed.add(name)
        onOutcome(name, isDone)
      }),
    ]),
  )

  async function on(...wanted: Name[]) {
    if (!wanted.length) return
    running++
    report()
    await Promise.all(wanted.map((name) => runners.get(name)?.()))
    running--
    report()
  }

  return {
    on,
    all: () => on(...names),
    onOwed: () => on(...owed),

    /** Leaves them for the next `onOwed`. */
    owe(...wanted: Name[]) {
      for (const name of wanted) owed.add(name)
      report()
    },
  }
}
