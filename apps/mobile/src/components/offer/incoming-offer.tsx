import { useOpenOffer } from '@/hooks/use-open-offer'
import { OfferSheet } from './offer-sheet'

/** The sheet, and with it the ring, exists exactly while an offer is open. */
export function IncomingOffer() {
  const offer = useOpenOffer()
  return offer && <OfferSheet key={offer.id} offer={offer} />
}
