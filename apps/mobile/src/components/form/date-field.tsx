import Calendar from 'lucide-react-native/icons/calendar'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Field, fieldBox, Icon, Text } from '@/components/ui'
import { DatePicker, type DatePickerProps } from '@/device/date-picker'
import { dateText } from '@/utils/wording'

export function DateField({
  error,
  ...picker
}: Omit<DatePickerProps, 'children'> & { error?: string }) {
  const { t } = useTranslation()
  const { label, value } = picker
  return (
    <Field label={label} error={error}>
      <DatePicker {...picker}>
        <View className={fieldBox({ error })}>
          <Text
            variant="row"
            tone={value ? 'ink' : 'muted'}
            className="flex-1 py-3"
          >
            {value ? dateText(value) : t('common.choose')}
          </Text>
          <Icon icon={Calendar} tone="muted" />
        </View>
      </DatePicker>
    </Field>
  )
}
