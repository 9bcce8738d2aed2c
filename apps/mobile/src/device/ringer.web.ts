import { Asset } from 'expo-asset'
import { offerRing } from './offer-ring'
import { succeeds } from '../utils/promises'

let audio: HTMLAudioElement | undefined

const play = () => void succeeds(() => audio?.play())

export function startRing() {
  audio ??= document.body.appendChild(
    Object.assign(new Audio(Asset.fromModule(offerRing.sound).uri), {
      id: 'offer-ring',
      loop: true,
    }),
  )
  play()
  // A browser keeps a page silent until it has been touched.
  document.addEventListener('pointerup', play, true)
}

export function stopRing() {
  if (!audio) return
  document.removeEventListener('pointerup', play, true)
  audio.pause()
  audio.currentTime = 0
}
