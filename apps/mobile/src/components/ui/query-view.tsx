import type { UseQueryResult } from '@tanstack/react-query'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { failureText } from '@/i18n'
import { NoConnection } from '@/utils/failure'
import { EmptyState } from './empty-state'
import { Loading } from './skeleton'

type Progress = Pick<UseQueryResult, 'error' | 'fetchStatus'> & {
  refetch: () => unknown
}

/** What stopped a query, if anything. A paused one is waiting for a network. */
export function troubleOf({ error, fetchStatus }: Progress) {
  const failure = fetchStatus === 'paused' ? new NoConnection() : error
  if (!failure || fetchStatus === 'fetching') return null

  const offline = failure instanceof NoConnection
  return {
    offline,
    icon: offline ? WifiOff : CircleAlert,
    text: failureText(failure),
  }
}

interface NoDataYetProps {
  query: Progress
  skeleton?: ReactNode
}

export function NoDataYet({
  query,
  skeleton,
  compact,
}: NoDataYetProps & { compact?: boolean }) {
  const { t } = useTranslation()
  const trouble = troubleOf(query)
  if (!trouble) return <Loading>{skeleton}</Loading>

  return (
    <EmptyState
      compact={compact}
      icon={trouble.icon}
      title={trouble.text}
      hint={trouble.offline ? t('common.checkSignal') : undefined}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  )
}

interface QueryViewProps<Data> extends NoDataYetProps {
  query: Progress & { data: Data | undefined }
  children: (data: Data) => ReactNode
}

/** Data that has loaded stays on screen when a later refresh fails. */
export function QueryView<Data>({
  query,
  skeleton,
  children,
}: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data)
  return <NoDataYet query={query} skeleton={skeleton} />
}
