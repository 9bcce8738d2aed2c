import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { Heading } from '../heading'
import { IconButton } from '../icon-button'

interface SheetTitleProps {
  title: string
  onClose?: () => void
}

export function SheetTitle({ title, onClose }: SheetTitleProps) {
  const { t } = useTranslation()
  return (
    <View className="pt-2">
      <View
        className={twMerge(
          'h-1 w-10 self-center rounded-full bg-edge',
          onClose ? 'opacity-50' : 'opacity-0',
        )}
      />
      <View className="min-h-14 flex-row items-center gap-2 py-1 pl-5 pr-4">
        <Heading
          variant="heading"
          className="flex-1"
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Heading>
        {onClose && (
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        )}
      </View>
    </View>
  )
}
