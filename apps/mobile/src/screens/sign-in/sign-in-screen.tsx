import { sendCodeRequest } from '@delivery-partner/rules'
import { zodResolver } from '@hookform/resolvers/zod'
import Bike from 'lucide-react-native/icons/bike'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { LanguageChoice } from '@/components/settings/language-choice'
import {
  Button,
  FieldError,
  FormField,
  Heading,
  Icon,
  Screen,
  Text,
} from '@/components/ui'
import { useSignIn } from '@/hooks/use-sign-in'
import { CodeStep } from './code-step'

export function SignInScreen() {
  const { t } = useTranslation()
  const flow = useSignIn()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(sendCodeRequest),
    defaultValues: { phone: '' },
  })
  const send = handleSubmit(({ phone }) => flow.sendCode(phone))

  if (flow.sentTo) return <CodeStep phone={flow.sentTo} flow={flow} />

  return (
    <Screen
      title={t('signIn.appName')}
      className="gap-4 px-6 pt-6"
      footer={
        <Button
          label={t('signIn.sendCode')}
          busy={flow.busyWith === 'sending'}
          onPress={send}
        />
      }
    >
      <View className="flex-row flex-wrap items-center justify-between gap-4">
        <View className="size-16 items-center justify-center rounded-2xl bg-accent">
          <Icon icon={Bike} size={36} tone="onAccent" />
        </View>
        <LanguageChoice />
      </View>
      <View className="gap-1">
        <Heading variant="title">{t('signIn.title')}</Heading>
        <Text tone="muted">{t('signIn.intro')}</Text>
      </View>
      <FormField
        figure
        control={control}
        name="phone"
        label={t('signIn.phone')}
        prefix="+91"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={() => send()}
      />
      <FieldError error={flow.error} />
    </Screen>
  )
}
