import type { BankAccount } from '@delivery-partner/rules'
import Star from 'lucide-react-native/icons/star'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { reviewTones } from '@/components/account/review-tones'
import {
  Button,
  Card,
  Chip,
  ConfirmSheet,
  Heading,
  Text,
} from '@/components/ui'
import { useBankAccountActions } from '@/hooks/use-bank-accounts'

export function BankAccountCard({
  account,
  among,
}: {
  account: BankAccount
  among: BankAccount[]
}) {
  const { t } = useTranslation()
  const [isConfirming, setConfirming] = useState(false)
  const { canBePrimary, deletionRefusal, makePrimary, remove } =
    useBankAccountActions(account, among)
  const { status, holderName, ifsc } = account
  const name = t('payouts.accountEnding', { last4: account.accountLast4 })

  return (
    <Card role="group" aria-label={name}>
      <View>
        <Heading>{name}</Heading>
        <Text variant="small" tone="muted">
          {holderName} · {ifsc}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Chip label={t(`bank.statuses.${status}`)} tone={reviewTones[status]} />
        {account.isPrimary && (
          <Chip icon={Star} label={t('bank.primary')} tone="accent" />
        )}
      </View>
      {status === 'failed' && (
        <Text variant="small" tone="danger">
          {t('bank.failedHint')}
        </Text>
      )}
      {deletionRefusal ? (
        <Text variant="small" tone="muted">
          {t(`bank.kept.${deletionRefusal}`)}
        </Text>
      ) : (
        <View className="flex-row flex-wrap gap-2 pt-1">
          {canBePrimary && (
            <Button
              variant="secondary"
              size="small"
              label={t('bank.makePrimary')}
              busy={makePrimary.isBusy}
              onPress={makePrimary.run}
            />
          )}
          <Button
            variant="secondary"
            size="small"
            label={t('bank.delete')}
            busy={remove.isBusy}
            onPress={() => setConfirming(true)}
          />
        </View>
      )}

      <ConfirmSheet
        danger
        open={isConfirming}
        title={t('bank.deleteTitle')}
        message={t(
          account.isPrimary ? 'bank.deletePrimary' : 'bank.deleteOther',
          { last4: account.accountLast4 },
        )}
        confirmLabel={t('bank.delete')}
        onClose={() => setConfirming(false)}
        onConfirm={() => {
          setConfirming(false)
          remove.run()
        }}
      />
    </Card>
  )
}
