import { coalesced, succeeds } from '../utils/promises'

/** Named chores that are each owed until they succeed once. */
export function createCatchUp<Name extends string>(
  chores: Record<Name, () => Promise<unknown>>,
  onOutcome: (name: Name, isDone: boolean) => void,
) {
  const names = Object.keys(chores) as Name[]
  const failed = new Set<Name>()

  const runners = new Map(
    names.map((name) => [
      name,
      coalesced(async () => {
        failed.delete(name)
        const isDone = await succeeds(chores[name])
        if (!isDone) failed.add(name)
        onOutcome(name, isDone)
      }),
    ]),
  )

  async function on(...wanted: Name[]) {
    await Promise.all(wanted.map((name) => runners.get(name)?.()))
  }

  return { on, all: () => on(...names), retryFailed: () => on(...failed) }
}
