import { useMutation } from '@tanstack/react-query'
import { reportError } from '@/device/crash-reports'
import { haptics } from '@/device/haptics'
import { failureText } from '@/i18n'
import { showToast } from '@/stores/toast.store'
import { NoConnection, Refused } from '@/utils/failure'

interface ActionOptions<Result> {
  onDone?(result: Result): void
  /** The caller shows `failure` beside its field, in place of a toast. */
  showsFailure?: boolean
}

/** A write started by a tap. A failure is always shown. */
export function useAction<Result, Input = void>(
  act: (input: Input) => Promise<Result>,
  { onDone, showsFailure }: ActionOptions<Result> = {},
) {
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (input: Input) => act(input),
    onSuccess: (result) => onDone?.(result),
    onError(failure) {
      haptics.failure()
      if (!(failure instanceof Refused || failure instanceof NoConnection))
        reportError(failure)
      if (!showsFailure) showToast(failureText(failure), 'danger')
    },
  })
  return {
    run: (input: Input) => mutate(input),
    isBusy: isPending,
    error,
    failure: error ? failureText(error) : undefined,
    reset,
  }
}
