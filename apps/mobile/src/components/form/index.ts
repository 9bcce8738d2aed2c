export { DateField } from './date-field'
export { FormScreen } from './form-screen'
export { keypads } from './keypads'
export { Picked } from './picked'
