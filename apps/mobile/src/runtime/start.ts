import { setCrashPartner, startCrashReports } from '@/device/crash-reports'
import { onForegroundChange } from '@/device/foreground'
import { prepareNotifications } from '@/device/notifications'
import { onFixes } from '@/device/position'
import { i18n } from '@/i18n'
import { languageReady } from '@/stores/language.store'
import { readPermissions } from '@/stores/permissions.store'
import { privacyReady } from '@/stores/privacy.store'
import { account } from './this-phone'
import { orDemoFix } from './whereabouts'

// This runs at every launch, including one in the background with no screen.

startCrashReports()

// Nothing is shown before the partner's language and hidden balance are known.
const restore = () =>
  Promise.all([languageReady, privacyReady]).then(account.restore)

onFixes(async (fixes) => {
  const session = await restore()
  await session?.onFixes(await orDemoFix(fixes))
})

onForegroundChange((isInFront) => {
  if (isInFront) void readPermissions()
  void restore().then((session) => session?.onForegroundChange())
})

account.state.subscribe(({ session }) =>
  setCrashPartner(session?.partnerId ?? null),
)

const nameChannels = () =>
  prepareNotifications({
    offerChannelName: i18n.t('home.channels.offers'),
    updateChannelName: i18n.t('home.channels.updates'),
  })
i18n.on('languageChanged', nameChannels)

void nameChannels()
void readPermissions()
void restore()
