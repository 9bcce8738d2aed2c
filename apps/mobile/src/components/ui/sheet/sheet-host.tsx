import { Fragment, type PropsWithChildren, useState } from 'react'
import { useStore } from 'zustand'
import { Inert } from '../inert'
import { createStack, SheetStack } from './stack'

export function SheetHost({ children }: PropsWithChildren) {
  const [stack] = useState(createStack)
  const layers = useStore(stack)
  const top = layers.findLast((layer) => !layer.closing)

  return (
    <SheetStack value={stack}>
      <Inert when={top !== undefined} className="flex-1">
        {children}
      </Inert>
      {layers.map(({ id, closing, render }) => (
        <Fragment key={id}>
          {render({ closing, onTop: id === top?.id })}
        </Fragment>
      ))}
    </SheetStack>
  )
}
