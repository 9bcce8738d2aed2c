import { fireEvent, render, screen } from '@testing-library/react-native'
import { CodeBoxes } from '@/components/ui'

function enter(text, before = '') {
  const handlers = { onChange: jest.fn(), onComplete: jest.fn() }
  render(<CodeBoxes label="Code" length={4} value={before} {...handlers} />)
  fireEvent.changeText(screen.getByLabelText('Code'), before + text)
  return handlers
}

test.each([
  '0482',
  '04 82',
  '04-82',
  '०४८२',
  '\u200e0482\n',
  'OTP-0482',
  'Your code is 0482. It works for 10 minutes.',
  'Order FM-1042: pay ₹1250 and give the code 0482',
  'आपका कोड ०४ ८२ है',
])('pasting %j gives 0482', (text) => {
  expect(enter(text).onComplete.mock.calls).toEqual([['0482']])
})

test('a pasted code replaces the digits already typed', () => {
  expect(enter('0482', '77').onChange).toHaveBeenCalledWith('0482')
})

test('part of a code is kept but not sent', () => {
  const { onChange, onComplete } = enter('८', '04')
  expect(onChange).toHaveBeenCalledWith('048')
  expect(onComplete).not.toHaveBeenCalled()
})

test.each(['1234 or 5678', '123456', 'call me'])(
  'pasting %j asks for the code to be typed',
  (text) => {
    expect(enter(text).onChange).not.toHaveBeenCalled()
    expect(screen.getByText(/Type the 4 digits/)).toBeOnTheScreen()
  },
)

test('a fifth digit does not send the code again', () => {
  expect(enter('9', '0482').onComplete).not.toHaveBeenCalled()
})
