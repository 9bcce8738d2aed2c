import { View, type ViewProps } from 'react-native'

/** Keeps its children from screen readers and, in a browser, from the Tab key. */
export function Inert({ when, ...props }: ViewProps & { when: boolean }) {
  const hiding = { 'aria-hidden': when, inert: when }
  return <View collapsable={false} {...hiding} {...props} />
}
