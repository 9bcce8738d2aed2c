import type { ComponentProps, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner, QueryView, Screen } from '@/components/ui'
import { troubleOf } from '@/components/ui/query-view'

type QueryScreenProps<Data> = ComponentProps<typeof QueryView<Data>> & {
  title: string
  footer?: ReactNode
}

/** A screen of one query, which says so when what it shows could not be refreshed. */
export function QueryScreen<Data>({
  title,
  footer,
  ...view
}: QueryScreenProps<Data>) {
  const { t } = useTranslation()
  const { query } = view
  const trouble = query.data !== undefined && troubleOf(query)
  const refresh = async () => query.refetch()

  return (
    <Screen title={title} footer={footer} onRefresh={refresh}>
      {trouble && (
        <Banner
          icon={trouble.icon}
          text={trouble.text}
          action={{ label: t('common.retry'), onPress: refresh }}
        />
      )}
      <QueryView {...view} />
    </Screen>
  )
}
