import { Fragment, type PropsWithChildren } from 'react'
import { Inert } from '../inert'
import { useLayers } from './stack'

export function SheetHost({ children }: PropsWithChildren) {
  const layers = useLayers()
  const top = layers.findLast((layer) => !layer.closing)

  return (
    <>
      <Inert when={top !== undefined} className="flex-1">
        {children}
      </Inert>
      {layers.map(({ id, closing, render }) => (
        <Fragment key={id}>
          {render({ closing, onTop: id === top?.id })}
        </Fragment>
      ))}
    </>
  )
}
