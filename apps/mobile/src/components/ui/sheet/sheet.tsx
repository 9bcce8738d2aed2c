import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native'
import { use, useLayoutEffect, useRef } from 'react'
import { useInFront } from '../use-in-front'
import { SheetPanel, type SheetPanelProps } from './sheet-panel'
import { newLayer, SheetStack } from './stack'

export interface SheetProps extends SheetPanelProps {
  open: boolean
}

/** Drawn by SheetHost, above the tab bar, while its screen is in front. */
export function Sheet({ open, ...panel }: SheetProps) {
  const navigation = use(NavigationContext)
  const route = use(NavigationRouteContext)
  const stack = use(SheetStack)
  const shown = useInFront() && open
  const layer = useRef<ReturnType<typeof newLayer>>(null)

  useLayoutEffect(() => {
    if (!shown) return
    layer.current = newLayer(stack)
    return layer.current.close
  }, [shown, stack])

  // Any later than layout, and an input inside would lose its caret's place.
  useLayoutEffect(() => {
    if (!shown) return
    layer.current?.show(
      (standing) => (
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>
            <SheetPanel {...panel} {...standing} />
          </NavigationRouteContext>
        </NavigationContext>
      ),
      panel.urgent,
    )
  })

  return null
}
