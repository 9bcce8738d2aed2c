import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Info from 'lucide-react-native/icons/info'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  Button,
  Card,
  Icon,
  IconButton,
  Spinner,
  Text,
  Touchable,
} from '@/components/ui'
import { useAction } from '@/hooks/use-action'
import { useBalanceChange, useLiveBalance } from '@/hooks/use-live-balance'
import { useSession } from '@/hooks/use-session'
import { toggleBalanceHidden, useIsBalanceHidden } from '@/stores/privacy.store'
import { BalanceNote } from './balance-note'
import { BalanceSumSheet } from './balance-sum-sheet'
import { PrivateMoney } from './private-money'
import { Pulse } from './pulse'

// Longer figures step down a size, so that lakhs still fit a small phone.
const LONG_FIGURE_PAISE = 10_000_00

type Ink = 'ink' | 'onAccent'

function NoFigure({ hasFailed, tone }: { hasFailed: boolean; tone: Ink }) {
  const { t } = useTranslation()
  const retry = useAction(useSession().refresh)
  return (
    <View className="min-h-[76px] flex-row flex-wrap items-center gap-x-3">
      {!hasFailed && <Spinner tone={tone} />}
      <Text strong tone={tone} className="shrink">
        {t(hasFailed ? 'earnings.balance.failed' : 'earnings.balance.loading')}
      </Text>
      {hasFailed && (
        <Button
          variant="secondary"
          size="small"
          label={t('common.retry')}
          busy={retry.isBusy}
          onPress={retry.run}
        />
      )}
    </View>
  )
}

/** The one figure, drawn by the one component, on every screen that has it. */
export function AvailableBalance({ tone = 'ink' }: { tone?: Ink }) {
  const { t } = useTranslation()
  const { state, balance } = useLiveBalance()
  const change = useBalanceChange()
  const isHidden = useIsBalanceHidden()
  const [isSumOpen, setSumOpen] = useState(false)

  return (
    <View
      role="group"
      aria-label={t('earnings.balance.available')}
      className="flex-row items-center gap-2"
    >
      <View className="flex-1 items-start">
        <Text variant="small" strong tone={tone}>
          {t('earnings.balance.available')}
        </Text>
        {balance ? (
          <>
            <Touchable
              accessibilityHint={t('earnings.sum.title')}
              onPress={() => setSumOpen(true)}
              className="flex-row items-center gap-2"
            >
              <Pulse on={change}>
                <PrivateMoney
                  paise={balance.availablePaise}
                  variant={
                    Math.abs(balance.availablePaise) < LONG_FIGURE_PAISE
                      ? 'display'
                      : 'title'
                  }
                  tone={tone}
                  maxFontSizeMultiplier={1}
                />
              </Pulse>
              <Icon icon={Info} size={18} tone={tone} />
            </Touchable>
            <BalanceNote
              tone={tone}
              knownAt={state === 'live' ? null : balance.knownAt}
              change={isHidden ? null : change}
            />
            {isSumOpen && (
              <BalanceSumSheet
                balance={balance}
                onClose={() => setSumOpen(false)}
              />
            )}
          </>
        ) : (
          <NoFigure hasFailed={state === 'failed'} tone={tone} />
        )}
      </View>
      <IconButton
        icon={isHidden ? EyeOff : Eye}
        label={t(isHidden ? 'earnings.balance.show' : 'earnings.balance.hide')}
        onPress={toggleBalanceHidden}
      />
    </View>
  )
}

export function BalanceCard() {
  return (
    <Card className="border-accent-line bg-accent-tint py-3">
      <AvailableBalance />
    </Card>
  )
}
