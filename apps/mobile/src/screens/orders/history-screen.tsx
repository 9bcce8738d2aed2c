import Package from 'lucide-react-native/icons/package'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { OrderCard } from '@/components/delivery/order-card'
import { DateField } from '@/components/form'
import { FilterPills, PagedList, TabScreen } from '@/components/ui'
import { dateFilters, statusFilters, useHistory } from '@/hooks/use-history'

export function HistoryScreen() {
  const { t } = useTranslation()
  const { query, filters, latestDay, filterBy, isFiltered, clearFilters } =
    useHistory()

  const header = (
    <View>
      <FilterPills
        label={t('history.status')}
        options={statusFilters.map((value) => ({
          value,
          label: t(
            value === 'any' ? 'history.anyStatus' : `order.statuses.${value}`,
          ),
        }))}
        value={filters.status}
        onChange={(status) => filterBy({ status })}
      />
      <FilterPills
        label={t('history.date')}
        options={dateFilters.map((value) => ({
          value,
          label: t(`history.dates.${value}`),
        }))}
        value={filters.dates}
        onChange={(dates) => filterBy({ dates })}
      />
      {filters.dates === 'day' && (
        <DateField
          label={t('history.day')}
          value={filters.day}
          max={latestDay}
          onChange={(day) => filterBy({ day })}
        />
      )}
    </View>
  )
  const empty = isFiltered
    ? {
        title: t('history.noMatch'),
        action: { label: t('history.clear'), onPress: clearFilters },
      }
    : { title: t('history.empty'), hint: t('history.emptyHint') }

  return (
    <TabScreen list title={t('history.title')}>
      <PagedList
        query={query}
        header={header}
        renderItem={({ order }) => <OrderCard order={order} />}
        empty={{ icon: Package, ...empty }}
      />
    </TabScreen>
  )
}
