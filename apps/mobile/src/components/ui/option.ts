export interface Option<Value extends string> {
  value: Value
  label: string
}

/** The props of a control that picks one of several options. */
export interface SingleChoice<Value extends string, Extra = unknown> {
  label: string
  options: readonly (Option<Value> & Extra)[]
  value: Value | null | undefined
  onChange: (value: NoInfer<Value>) => void
}
