import './src/setup'
import './src/runtime/start'
import { registerRootComponent } from 'expo'
import { App } from './src/app'

registerRootComponent(App)
