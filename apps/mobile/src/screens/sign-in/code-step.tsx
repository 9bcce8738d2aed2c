import { limits } from '@delivery-partner/rules'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button, CodeBoxes, Heading, Screen, Text } from '@/components/ui'
import { onBackKey } from '@/components/ui/sheet/on-back-key'
import type { SignInFlow } from '@/hooks/use-sign-in'
import { phoneText } from '@/utils/wording'

export function CodeStep({ phone, flow }: { phone: string; flow: SignInFlow }) {
  const { t } = useTranslation()
  const { code, resendInSeconds: seconds, changeNumber } = flow
  useEffect(() => onBackKey(changeNumber), [changeNumber])

  const verifyButton = (
    <Button
      label={t('signIn.verify')}
      disabled={code.length < limits.signInCodeDigits}
      busy={flow.busyWith === 'verifying'}
      onPress={() => flow.verify(phone, code)}
    />
  )

  return (
    <Screen
      title={t('signIn.appName')}
      className="gap-4 px-6 pt-6"
      onBack={changeNumber}
      footer={verifyButton}
    >
      <View className="gap-1">
        <Heading variant="title">{t('signIn.codeTitle')}</Heading>
        <Text tone="muted">
          {t('signIn.sentTo', { phone: phoneText(phone) })}
        </Text>
      </View>
      <CodeBoxes
        autoFocus
        label={t('signIn.code')}
        length={limits.signInCodeDigits}
        value={code}
        error={flow.error}
        onChange={flow.setCode}
        onComplete={(digits) => flow.verify(phone, digits)}
      />
      <View className="-mx-4 flex-row flex-wrap justify-between">
        <Button
          variant="quiet"
          size="small"
          label={
            seconds ? t('signIn.resendIn', { seconds }) : t('signIn.resend')
          }
          disabled={seconds > 0}
          busy={flow.busyWith === 'sending'}
          onPress={() => flow.sendCode(phone)}
        />
        <Button
          variant="quiet"
          size="small"
          label={t('signIn.changeNumber')}
          onPress={changeNumber}
        />
      </View>
    </Screen>
  )
}
