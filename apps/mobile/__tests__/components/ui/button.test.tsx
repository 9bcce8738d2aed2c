import { render, screen, userEvent } from '@testing-library/react-native'
import { Button } from '@/components/ui'

test('a button ignores taps for as long as it is busy', async () => {
  const onPress = jest.fn()
  render(<Button busy label="Accept" onPress={onPress} />)
  await userEvent.press(
    screen.getByRole('button', { name: 'Accept', busy: true }),
  )
  expect(onPress).not.toHaveBeenCalled()

  screen.rerender(<Button label="Accept" onPress={onPress} />)
  await userEvent.press(screen.getByRole('button', { name: 'Accept' }))
  expect(onPress.mock.calls).toEqual([[]])
})
