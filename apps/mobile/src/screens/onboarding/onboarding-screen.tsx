import Check from 'lucide-react-native/icons/check'
import Landmark from 'lucide-react-native/icons/landmark'
import IdCard from 'lucide-react-native/icons/id-card'
import UserRound from 'lucide-react-native/icons/user-round'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { QueryScreen } from '@/components/account/query-screen'
import { reviewTones } from '@/components/account/review-tones'
import { DutyCard } from '@/components/home/duty-card'
import { Button, Chip, Row, RowGroup } from '@/components/ui'
import { useChecklist } from '@/hooks/use-checklist'
import type { ScreenProps } from '@/types/routes.type'

const icons = {
  ProfileEdit: UserRound,
  Documents: IdCard,
  BankAccounts: Landmark,
}

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const { t } = useTranslation()
  const { query, next } = useChecklist()

  const mainAction = query.data && (
    <Button
      label={t(`onboarding.next.${next ?? 'Home'}`)}
      onPress={() =>
        next
          ? navigation.navigate(next)
          : navigation.popTo('Tabs', { screen: 'Home' })
      }
    />
  )

  return (
    <QueryScreen
      title={t('onboarding.title')}
      query={query}
      footer={mainAction}
    >
      {(items) => (
        <>
          <RowGroup
            title={t('onboarding.progress', {
              done: items.filter(({ status }) => status === 'approved').length,
              total: items.length,
            })}
          >
            {items.map(({ screen, status }) => (
              <Row
                key={screen}
                icon={status === 'approved' ? Check : icons[screen]}
                tone={status === 'approved' ? 'success' : 'accent'}
                label={t(`onboarding.items.${screen}`)}
                trailing={
                  <View className="w-full">
                    <Chip
                      label={t(`onboarding.statuses.${status}`)}
                      tone={reviewTones[status]}
                    />
                  </View>
                }
                onPress={() => navigation.navigate(screen)}
              />
            ))}
          </RowGroup>
          <DutyCard />
        </>
      )}
    </QueryScreen>
  )
}
