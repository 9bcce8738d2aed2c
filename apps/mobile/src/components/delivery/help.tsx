import {
  problemReasons,
  type ProblemRequest,
  problemRequest,
} from '@delivery-partner/rules'
import Headset from 'lucide-react-native/icons/headset'
import Phone from 'lucide-react-native/icons/phone'
import { type ComponentProps, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, FieldError, IconButton, Sheet } from '@/components/ui'
import { useAction } from '@/hooks/use-action'
import { useOutsideApps } from '@/hooks/use-outside-apps'
import { useReason } from '@/hooks/use-reason'
import { useSession } from '@/hooks/use-session'
import { showToast } from '@/stores/toast.store'
import { ReasonFields } from './reason-fields'

export function CallSupportButton({
  variant,
}: Pick<ComponentProps<typeof Button>, 'variant'>) {
  const { t } = useTranslation()
  const { callSupport } = useOutsideApps()
  return (
    callSupport && (
      <Button
        variant={variant}
        icon={Phone}
        label={t('order.help.callSupport')}
        onPress={callSupport}
      />
    )
  )
}

function HelpSheet({ orderId, onClose }: { orderId: string; onClose(): void }) {
  const { t } = useTranslation()
  const session = useSession()
  const report = useAction(
    (problem: ProblemRequest) => session.reportProblem(orderId, problem),
    {
      showsFailure: true,
      onDone() {
        showToast(t('order.help.reported'), 'success')
        onClose()
      },
    },
  )
  const state = useReason(problemRequest, report.run)

  const footer = (
    <>
      <FieldError error={report.failure} />
      <Button
        label={t('order.help.report')}
        busy={report.isBusy}
        onPress={state.submit}
      />
      <CallSupportButton variant="secondary" />
    </>
  )

  return (
    <Sheet open title={t('order.help.title')} onClose={onClose} footer={footer}>
      <ReasonFields
        state={state}
        options={problemReasons.map((value) => ({
          value,
          label: t(`order.help.reasons.${value}`),
        }))}
      />
    </Sheet>
  )
}

/** For a header: report a problem, or call support. */
export function HelpButton({ orderId }: { orderId: string }) {
  const { t } = useTranslation()
  const [isOpen, setOpen] = useState(false)
  return (
    <>
      <IconButton
        icon={Headset}
        label={t('order.help.open')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <HelpSheet orderId={orderId} onClose={() => setOpen(false)} />}
    </>
  )
}
