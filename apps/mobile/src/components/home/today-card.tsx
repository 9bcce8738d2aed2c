import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import { PeriodTotal } from '@/components/earnings/period-total'
import { Card, Icon, IconTile } from '@/components/ui'

export function TodayCard() {
  const { navigate } = useNavigation()
  return (
    <Card
      className="flex-row items-center gap-3"
      onPress={() => navigate('Tabs', { screen: 'Earnings' })}
    >
      <IconTile icon={TrendingUp} tone="success" />
      <PeriodTotal period="today" />
      <Icon icon={ChevronRight} tone="muted" />
    </Card>
  )
}
