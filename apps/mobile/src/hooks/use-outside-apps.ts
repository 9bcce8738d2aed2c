import type { Point } from '@delivery-partner/rules'
import { useTranslation } from 'react-i18next'
import { callPhone, openDirections } from '@/device/links'
import { showToast } from '@/stores/toast.store'
import { usePartner } from './use-partner'

/** The dialler and the maps app, with a message if the phone has neither. */
export function useOutsideApps() {
  const { t } = useTranslation()
  const supportPhone = usePartner()?.supportPhone

  async function call(number: string) {
    if (!(await callPhone(number)))
      showToast(t('order.dialYourself', { number }), 'warning')
  }

  return {
    call,
    /** Null if the network has set no support number. */
    callSupport: supportPhone ? () => call(supportPhone) : null,
    async navigateTo(point: Point) {
      if (!(await openDirections(point)))
        showToast(t('order.noMapsApp'), 'warning')
    },
  }
}
