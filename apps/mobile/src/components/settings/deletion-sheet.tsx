import { formatRupees } from '@delivery-partner/rules'
import { useNavigation } from '@react-navigation/native'
import Bike from 'lucide-react-native/icons/bike'
import Wallet from 'lucide-react-native/icons/wallet'
import { useTranslation } from 'react-i18next'
import { CallSupportButton } from '@/components/delivery/help'
import { Banner, Button, ConfirmSheet, Sheet } from '@/components/ui'
import { useDeletionRequest } from '@/hooks/use-leaving'

export function DeletionSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { isBlocked, activeOrder, remainingPaise, canWithdraw, request } =
    useDeletionRequest(onClose)

  if (!isBlocked)
    return (
      <ConfirmSheet
        open
        danger
        title={t('settings.deletion.title')}
        message={t('settings.deletion.message')}
        confirmLabel={t('settings.deletion.confirm')}
        busy={request.isBusy}
        error={request.failure}
        onConfirm={request.run}
        onClose={onClose}
      />
    )

  // Closed first, or coming back would land on the question with the block gone.
  function goSettle() {
    onClose()
    if (activeOrder) navigate('Order', { id: activeOrder.id })
    else navigate('PayoutRequest')
  }
  const wayOn =
    activeOrder || canWithdraw ? (
      <Button
        label={t(activeOrder ? 'home.openActiveOrder' : 'payouts.request')}
        onPress={goSettle}
      />
    ) : (
      <CallSupportButton />
    )

  return (
    <Sheet
      open
      title={t('settings.deletion.blocked')}
      footer={wayOn}
      onClose={onClose}
    >
      {activeOrder && (
        <Banner icon={Bike} text={t('settings.deletion.orderActive')} />
      )}
      {remainingPaise > 0 && (
        <Banner
          icon={Wallet}
          text={t(
            `settings.deletion.${canWithdraw ? 'withdraw' : 'askClosingPayout'}`,
            { amount: formatRupees(remainingPaise) },
          )}
        />
      )}
    </Sheet>
  )
}
