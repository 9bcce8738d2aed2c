import { fireEvent, render, screen } from '@testing-library/react-native'
import { Money, QueryView } from '@/components/ui'
import { NoConnection } from '@/utils/failure'

function show(state) {
  const query = {
    error: null,
    fetchStatus: 'idle',
    refetch: jest.fn(),
    ...state,
  }
  render(
    <QueryView query={query}>{(paise) => <Money paise={paise} />}</QueryView>,
  )
  return query
}

test('a first load shows a skeleton and no figure', () => {
  show({ fetchStatus: 'fetching' })
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
  expect(screen.queryByText(/₹/)).toBeNull()
})

test.each([
  [{ fetchStatus: 'paused' }, 'No connection, retry'],
  [{ error: new NoConnection() }, 'No connection, retry'],
  [{ error: new Error('500') }, 'Something went wrong, try again'],
])('%p says "%s" and can be retried', (state, text) => {
  const { refetch } = show(state)
  expect(screen.getByText(text)).toBeOnTheScreen()
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }))
  expect(refetch).toHaveBeenCalledTimes(1)
})

test('loaded data, even a zero, outlasts a failed refresh', () => {
  show({ data: 0, error: new NoConnection() })
  expect(screen.getByText('₹0')).toBeOnTheScreen()
})
