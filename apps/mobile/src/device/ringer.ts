import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
} from 'expo-audio'
import { Platform, Vibration } from 'react-native'
import { offerRing } from './offer-ring'
import { succeeds } from '../utils/promises'

let ringing = false
let player: AudioPlayer | undefined

async function startSound() {
  await setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'duckOthers',
    // iOS keeps background audio for apps that declare that mode.
    shouldPlayInBackground: Platform.OS === 'android',
  })
  if (!ringing || player) return
  player = createAudioPlayer(offerRing.sound)
  player.loop = true
  player.play()
}

// A player that is merely paused can be resumed by the library, after a phone
// call or on coming back to the front.
function endSound() {
  const ended = player
  player = undefined
  ended?.pause()
  ended?.remove()
  ended?.release()
}

export function startRing() {
  if (ringing) return
  ringing = true
  Vibration.vibrate(offerRing.vibration, true)
  void succeeds(startSound)
}

export function stopRing() {
  if (!ringing) return
  ringing = false
  Vibration.cancel()
  void succeeds(endSound)
}
