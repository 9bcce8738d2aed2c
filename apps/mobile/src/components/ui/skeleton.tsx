import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { Card } from './card'

function Skeleton({ className }: { className?: string }) {
  return <View className={twMerge('h-4 rounded-md bg-fill', className)} />
}

export function SkeletonCard() {
  return (
    <Card className="flex-row items-center gap-3">
      <Skeleton className="size-10 rounded-full" />
      <View className="flex-1 gap-2">
        <Skeleton className="w-3/4" />
        <Skeleton className="h-3 w-1/2" />
      </View>
      <Skeleton className="w-12" />
    </Card>
  )
}

/** Tells screen readers what the skeletons inside it stand for. */
export function Loading({ children }: PropsWithChildren) {
  const { t } = useTranslation()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="gap-3"
    >
      {children ?? [1, 2, 3].map((place) => <SkeletonCard key={place} />)}
    </View>
  )
}
