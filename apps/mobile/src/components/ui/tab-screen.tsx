import { TabBarLayoutContext } from '@react-navigation/bottom-tabs'
import { StatusBar } from 'expo-status-bar'
import { type ReactNode, use } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Heading } from './heading'
import { Page, type PageProps } from './page'
import { useInFront } from './use-in-front'

interface TabScreenProps extends Omit<PageProps, 'footer'> {
  /** Fixed under the title, on amber that runs under the status bar. */
  hero?: ReactNode
}

export function TabScreen({ title, action, hero, ...page }: TabScreenProps) {
  const { top, bottom } = useSafeAreaInsets()
  const tabBar = use(TabBarLayoutContext)
  const inFront = useInFront()

  const header = (
    <View
      className={hero ? 'bg-accent px-4 pb-4' : 'bg-page px-4'}
      style={{ paddingTop: top + 8 }}
    >
      {hero && inFront ? <StatusBar style="dark" /> : null}
      <View className="min-h-12 flex-row items-center gap-2">
        <Heading
          level={1}
          variant="total"
          tone={hero ? 'onAccent' : 'ink'}
          className="flex-1"
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Heading>
        {action}
      </View>
      {hero}
    </View>
  )
  return <Page header={header} covered={tabBar?.height ?? bottom} {...page} />
}
