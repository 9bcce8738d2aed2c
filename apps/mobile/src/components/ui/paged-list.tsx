import { FlashList } from '@shopify/flash-list'
import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query'
import {
  Activity,
  type ReactElement,
  type ReactNode,
  use,
  useMemo,
} from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'
import { Banner } from './banner'
import { EmptyState, type EmptyStateProps } from './empty-state'
import { BottomClearance } from './page'
import { NoDataYet, troubleOf } from './query-view'
import { Spinner } from './spinner'
import { useInFront } from './use-in-front'
import { useRefreshControl } from './use-refresh-control'

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>
  renderItem: (item: Item) => ReactElement
  empty: EmptyStateProps
  /** Scrolls with the list, and stays in every state. */
  header?: ReactNode
}

export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
}: PagedListProps<Item>) {
  const { t } = useTranslation()
  const paddingBottom = use(BottomClearance)
  // In a browser a covered screen has no size, and its list would load every row to fill it.
  const isCovered = !useInFront() && Platform.OS === 'web'
  const refreshControl = useRefreshControl(query.refetch)
  const {
    data,
    hasNextPage,
    isFetchNextPageError,
    isFetchingNextPage,
    isRefetching,
  } = query
  const items = useMemo(
    () => data?.pages.flatMap((page) => page.items) ?? [],
    [data],
  )

  const trouble = data && troubleOf(query)
  const warning = (retry: () => unknown) =>
    trouble && (
      <Banner
        icon={trouble.icon}
        text={trouble.text}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    )
  const refreshWarning = !isFetchNextPageError && warning(query.refetch)

  async function loadMore() {
    if (!hasNextPage || isFetchNextPageError) return
    // Asking during a refresh only joins it, so ask again when that ends.
    if (isRefetching) await query.fetchNextPage({ cancelRefetch: false })
    await query.fetchNextPage({ cancelRefetch: false })
  }

  const list = (
    <FlashList
      tabIndex={0}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <View className="px-4 pb-3">{renderItem(item)}</View>
      )}
      ListHeaderComponent={
        <View className="px-4 pt-3">
          {header || refreshWarning ? (
            <View className="gap-3 pb-3">
              {header}
              {refreshWarning}
            </View>
          ) : null}
        </View>
      }
      ListEmptyComponent={
        <View className="px-4">
          {data ? (
            <EmptyState {...empty} />
          ) : (
            <NoDataYet query={query} compact={empty.compact} />
          )}
        </View>
      }
      ListFooterComponent={
        <View className="px-4" style={{ paddingBottom }}>
          {hasNextPage && (
            <View className="min-h-16 justify-center">
              {isFetchingNextPage ? <Spinner /> : warning(query.fetchNextPage)}
            </View>
          )}
        </View>
      }
      onEndReached={loadMore}
      refreshControl={refreshControl}
      // Otherwise a new first row would arrive out of sight, above the old one.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  )
  return <Activity mode={isCovered ? 'hidden' : 'visible'}>{list}</Activity>
}
