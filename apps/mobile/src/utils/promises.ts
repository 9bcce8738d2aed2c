/** Whether an effect went through, for those that a phone may refuse. */
export async function succeeds(effect: () => unknown) {
  try {
    await effect()
    return true
  } catch {
    return false
  }
}

/** The answer, or null if it fails or does not come in time. */
export function answerWithin<Answer>(
  timeoutMs: number,
  answer: Promise<Answer>,
) {
  return new Promise<Answer | null>((resolve) => {
    const timer = setTimeout(() => resolve(null), timeoutMs)
    void answer
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer))
  })
}

/** Makes a line in which each job starts once the one before has settled. */
export function oneAtATime() {
  let last: Promise<unknown> = Promise.resolve()
  return <Result>(job: () => Promise<Result>) => {
    const result = last.then(job, job)
    last = result
    return result
  }
}

/** Calls made while the job runs share one further run, which starts after it. */
export function coalesced(job: () => Promise<void>) {
  const inTurn = oneAtATime()
  let waiting: Promise<void> | null = null
  return () =>
    (waiting ??= inTurn(() => {
      waiting = null
      return job()
    }))
}
