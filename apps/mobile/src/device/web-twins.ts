// The app is type-checked against the phone's adapters. This list makes `tsc`
// fail when a web twin could not take the place of one.

type Twin<Phone, Web extends Phone> = Web

export type WebTwins = [
  Twin<typeof import('./crash-reports'), typeof import('./crash-reports.web')>,
  Twin<typeof import('./date-picker'), typeof import('./date-picker.web')>,
  Twin<
    typeof import('./document-capture'),
    typeof import('./document-capture.web')
  >,
  Twin<typeof import('./language'), typeof import('./language.web')>,
  Twin<
    typeof import('./location-access'),
    typeof import('./location-access.web')
  >,
  Twin<typeof import('./notifications'), typeof import('./notifications.web')>,
  Twin<typeof import('./position'), typeof import('./position.web')>,
  Twin<typeof import('./random-id'), typeof import('./random-id.web')>,
  Twin<typeof import('./ringer'), typeof import('./ringer.web')>,
  Twin<typeof import('./screen-reader'), typeof import('./screen-reader.web')>,
  Twin<typeof import('./street-map'), typeof import('./street-map.web')>,
  Twin<typeof import('./text-scale'), typeof import('./text-scale.web')>,
  Twin<typeof import('./token-vault'), typeof import('./token-vault.web')>,
]
