import { act, render, screen } from '@testing-library/react-native'
import { BackHandler } from 'react-native'
import { Sheet, Text } from '@/components/ui'
import { UiProvider } from '@/providers/ui-provider'

jest.useFakeTimers()

const closePayout = jest.fn()
const listen = jest.spyOn(BackHandler, 'addEventListener')
const pressBack = () => listen.mock.lastCall[1]()
const readable = () =>
  screen.getAllByText(/text$/).map((node) => node.props.children)

const app = ({ offer = false, payout = false }) => (
  <UiProvider>
    <Text>page text</Text>
    <Sheet urgent open={offer} title="Offer">
      <Text>offer text</Text>
    </Sheet>
    <Sheet open={payout} title="Payout" onClose={closePayout}>
      <Text>payout text</Text>
    </Sheet>
  </UiProvider>
)

test('an urgent sheet stays above a later one, and the back key spares it', async () => {
  render(app({ offer: true }))
  await screen.findByText('offer text')

  screen.rerender(app({ offer: true, payout: true }))
  expect(readable()).toEqual(['offer text'])
  expect(pressBack()).toBe(true)
  expect(closePayout).not.toHaveBeenCalled()

  screen.rerender(app({ payout: true }))
  expect(readable()).toEqual(['payout text'])
  pressBack()
  expect(closePayout).toHaveBeenCalledTimes(1)

  screen.rerender(app({}))
  act(() => jest.advanceTimersByTime(1000))
  expect(readable()).toEqual(['page text'])
  expect(
    screen.queryByText('payout text', { includeHiddenElements: true }),
  ).toBeNull()
})
