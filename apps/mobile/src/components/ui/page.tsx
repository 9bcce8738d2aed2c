import { createContext, type ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { twMerge } from 'tailwind-merge'
import { AboveKeyboard } from './above-keyboard'
import { Fade } from './fade'
import { FormScroll } from './form-scroll'
import { useRefreshControl } from './use-refresh-control'

const MARGIN = 16

/** The space that a list leaves under its last row. */
export const BottomClearance = createContext(MARGIN)

export interface PageProps {
  title: string
  /** At the right of the header. */
  action?: ReactNode
  /** The children scroll by themselves, as a PagedList does. */
  list?: boolean
  footer?: ReactNode
  onRefresh?: () => Promise<unknown>
  /** For the scrolling body. */
  className?: string
  children: ReactNode
}

interface FrameProps extends Omit<PageProps, 'title' | 'action'> {
  header: ReactNode
  /** How much of the bottom the home bar or the tab bar covers. */
  covered: number
}

/** What Screen and TabScreen have in common. */
export function Page({
  header,
  covered,
  list,
  footer,
  onRefresh,
  className,
  children,
}: FrameProps) {
  const { left, right } = useSafeAreaInsets()
  const refreshControl = useRefreshControl(onRefresh)
  const paddingBottom = MARGIN + (footer ? 0 : covered)

  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingLeft: left, paddingRight: right }}
    >
      <AboveKeyboard>
        {header}
        <View className="flex-1">
          {list ? (
            <BottomClearance value={paddingBottom}>{children}</BottomClearance>
          ) : (
            <FormScroll refreshControl={refreshControl}>
              <View
                className={twMerge('grow gap-3 px-4 pt-3', className)}
                style={{ paddingBottom }}
              >
                {children}
              </View>
            </FormScroll>
          )}
          <View className="pointer-events-none absolute inset-x-0 top-0 h-3">
            <Fade from="top" />
          </View>
        </View>
        {footer ? (
          <View
            className="gap-2 border-t border-line bg-card px-4 pt-3"
            style={{ paddingBottom: covered + 12 }}
          >
            {footer}
          </View>
        ) : null}
      </AboveKeyboard>
    </View>
  )
}
