import sound from '../../assets/sounds/offer_ring.wav'

/** An offer sounds and feels the same in front and in a pocket. */
export const offerRing = {
  sound,
  fileName: 'offer_ring.wav',
  vibration: [0, 700, 300, 700, 300, 700, 800],
}
