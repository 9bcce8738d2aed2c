import { fireEvent, render, screen } from '@testing-library/react-native'
import { View } from 'react-native'
import { SelectField, Sheet } from '@/components/ui'

jest.useFakeTimers()
View.prototype.measureInWindow.mockImplementation((report) =>
  report(16, 100, 328, 56),
)

const onChange = jest.fn()
const options = [
  { value: 'bike', label: 'Bike' },
  { value: 'scooter', label: 'Scooter' },
]

const form = (offer) => (
  <>
    <SelectField
      label="Vehicle"
      options={options}
      value="bike"
      onChange={onChange}
    />
    <Sheet urgent open={offer} title="Offer" />
  </>
)

beforeEach(() => {
  render(form(false))
  fireEvent.press(screen.getByRole('button', { name: 'Vehicle, Bike' }))
})

test('choosing an option reports it and closes the list', () => {
  fireEvent.press(screen.getByRole('radio', { name: 'Scooter' }))
  expect(onChange).toHaveBeenCalledWith('scooter')
  expect(screen.queryByText('Scooter')).toBeNull()
})

test('an open list gives way to an offer', () => {
  expect(screen.getByText('Scooter')).toBeOnTheScreen()
  screen.rerender(form(true))
  expect(screen.queryByText('Scooter')).toBeNull()
})
