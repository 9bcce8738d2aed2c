import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { Platform, Text } from 'react-native'
import { closeDatePicker, DatePicker } from '@/device/date-picker'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateWheel',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))

const onChange = jest.fn()
const pressField = () =>
  fireEvent.press(screen.getByRole('button', { name: 'Date of birth' }))

function openOn(os, props) {
  jest.replaceProperty(Platform, 'OS', os)
  render(
    <DatePicker label="Date of birth" onChange={onChange} {...props}>
      <Text>Choose</Text>
    </DatePicker>,
  )
  pressField()
}

afterEach(() => void jest.clearAllMocks())

it('opens the Android dialog at local noon, and reads the local day', () => {
  openOn('android', { value: '1995-03-14' })
  const [[dialog]] = DateTimePickerAndroid.open.mock.calls
  expect(dialog.value).toEqual(new Date(1995, 2, 14, 12))
  dialog.onValueChange({}, new Date(1996, 0, 1, 0, 10))
  dialog.onValueChange({}, new Date(1996, 0, 1, 23, 50))
  expect(onChange.mock.calls).toEqual([['1996-01-01'], ['1996-01-01']])
  closeDatePicker()
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date')
})

it('unfolds the iOS wheel on the nearest allowed day', () => {
  openOn('ios', { value: null, max: '2005-06-01' })
  const wheel = screen.UNSAFE_getByType('DateWheel')
  fireEvent(wheel, 'valueChange', {}, new Date(1999, 11, 31, 12))
  expect(onChange.mock.calls).toEqual([['2005-06-01'], ['1999-12-31']])
  pressField()
  expect(screen.UNSAFE_queryByType('DateWheel')).toBeNull()
})
