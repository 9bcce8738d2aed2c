import { type Notification, UNREAD_COUNT_CAP } from '@delivery-partner/rules'
import Bell from 'lucide-react-native/icons/bell'
import Bike from 'lucide-react-native/icons/bike'
import Landmark from 'lucide-react-native/icons/landmark'
import Package from 'lucide-react-native/icons/package'
import IdCard from 'lucide-react-native/icons/id-card'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  Button,
  Card,
  Chip,
  IconTile,
  PagedList,
  Screen,
  Text,
} from '@/components/ui'
import { useToday } from '@/hooks/use-clock'
import { useInbox, useInboxActions, useUnreadCount } from '@/hooks/use-inbox'
import { noticeText } from '@/i18n'
import { momentText } from '@/utils/wording'

const icons = {
  new_order: Bike,
  order_update: Package,
  kyc: IdCard,
  payout: Landmark,
  general: Bell,
}

function NotificationCard({
  notification,
  onPress,
}: {
  notification: Notification
  onPress: () => void
}) {
  const { t } = useTranslation()
  const today = useToday()
  const { title, body } = noticeText(notification)
  const isUnread = notification.readAt === null

  return (
    <Card className="flex-row items-start gap-3 p-3" onPress={onPress}>
      <IconTile
        icon={icons[notification.kind]}
        tone={isUnread ? 'accent' : 'muted'}
      />
      <View className="flex-1 gap-0.5">
        <Text strong={isUnread}>{title}</Text>
        <Text variant="small" tone="muted">
          {body}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="caption" tone="muted">
            {momentText(notification.createdAt, today)}
          </Text>
          {isUnread && <Chip label={t('inbox.unread')} tone="accent" />}
        </View>
      </View>
    </Card>
  )
}

export function InboxScreen() {
  const { t } = useTranslation()
  const query = useInbox()
  const unread = useUnreadCount() ?? 0
  const { open, markAllRead } = useInboxActions()

  const header = unread > 0 && (
    <View className="flex-row flex-wrap items-center justify-between gap-2 pl-1">
      <Text strong tone="muted">
        {t('inbox.unreadCount', {
          figure: unread < UNREAD_COUNT_CAP ? unread : `${unread - 1}+`,
        })}
      </Text>
      <Button
        variant="secondary"
        size="small"
        label={t('inbox.markAllRead')}
        busy={markAllRead.isBusy}
        onPress={markAllRead.run}
      />
    </View>
  )

  return (
    <Screen list title={t('inbox.title')}>
      <PagedList
        query={query}
        header={header}
        renderItem={(notification) => (
          <NotificationCard
            notification={notification}
            onPress={() => open.run(notification)}
          />
        )}
        empty={{
          icon: Bell,
          title: t('inbox.empty'),
          hint: t('inbox.emptyHint'),
        }}
      />
    </Screen>
  )
}
