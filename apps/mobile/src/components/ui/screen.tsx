import { NavigationContext } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { use } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Heading } from './heading'
import { IconButton } from './icon-button'
import { Page, type PageProps } from './page'

interface ScreenProps extends PageProps {
  /** Replaces going back to the screen before. Null takes the button away. */
  onBack?: (() => void) | null
}

export function Screen({ title, action, onBack, ...page }: ScreenProps) {
  const { t } = useTranslation()
  const { top, bottom } = useSafeAreaInsets()
  const navigation = use(NavigationContext)
  const goBack =
    onBack === undefined && navigation?.canGoBack() ? navigation.goBack : onBack

  const header = (
    <View
      className="flex-row items-center gap-2 px-3.5"
      style={{ paddingTop: top + 8 }}
    >
      <View className="size-12">
        {goBack && (
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={goBack}
          />
        )}
      </View>
      <Heading
        level={1}
        className="flex-1 text-center"
        maxFontSizeMultiplier={1.5}
      >
        {title}
      </Heading>
      <View className="min-w-12 items-end">{action}</View>
    </View>
  )
  return <Page header={header} covered={bottom} {...page} />
}
