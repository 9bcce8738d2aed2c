import type { Point } from '@delivery-partner/rules'
import { useEffect, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

export interface StreetMapProps {
  pickup: Point
  drop: Point
  /** Each pin is centred on its point. */
  pickupPin: ReactNode
  dropPin: ReactNode
  dark: boolean
  /** Sets the size. The map covers it once its tiles have loaded. */
  fallback: ReactNode
}

type Mapbox = typeof import('@rnmapbox/maps')

const CLOSEST_ZOOM = 16
const ROOM_FOR_PINS = {
  paddingTop: 44,
  paddingRight: 44,
  paddingBottom: 44,
  paddingLeft: 44,
}

async function startMapbox(token: string) {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- loading it is slow, and throws without its native code
  const mapbox: Mapbox = require('@rnmapbox/maps')
  // On Android the telemetry call makes a map, which crashes without a token.
  await mapbox.setAccessToken(token)
  mapbox.setTelemetryEnabled(false)
  return mapbox
}

export function StreetMap({
  pickup,
  drop,
  pickupPin,
  dropPin,
  dark,
  fallback,
}: StreetMapProps): ReactNode {
  const [mapbox, setMapbox] = useState<Mapbox | null>(null)
  const [loaded, setLoaded] = useState(false)

  useEffect(() => {
    const token = process.env.EXPO_PUBLIC_MAPBOX_TOKEN
    if (token) startMapbox(token).then(setMapbox, () => setMapbox(null))
  }, [])

  const corner = (furthest: typeof Math.max) => [
    furthest(pickup.lng, drop.lng),
    furthest(pickup.lat, drop.lat),
  ]
  const stops = [
    { key: 'pickup', ...pickup, pin: pickupPin },
    { key: 'drop', ...drop, pin: dropPin },
  ]

  return (
    <View>
      {fallback}
      {mapbox && (
        <View style={[StyleSheet.absoluteFill, { opacity: loaded ? 1 : 0 }]}>
          <mapbox.MapView
            style={StyleSheet.absoluteFill}
            styleURL={dark ? mapbox.StyleURL.Dark : mapbox.StyleURL.Street}
            // Android's surface view ignores opacity and rounded corners.
            surfaceView={false}
            // A drag scrolls the page that the map sits in.
            scrollEnabled={false}
            rotateEnabled={false}
            pitchEnabled={false}
            scaleBarEnabled={false}
            onDidFinishLoadingMap={() => setLoaded(true)}
            onMapLoadingError={() => setMapbox(null)}
          >
            <mapbox.Camera
              bounds={{ ne: corner(Math.max), sw: corner(Math.min) }}
              padding={ROOM_FOR_PINS}
              maxZoomLevel={CLOSEST_ZOOM}
              animationMode="none"
              animationDuration={0}
            />
            {stops.map(({ key, lat, lng, pin }) => (
              <mapbox.MarkerView key={key} coordinate={[lng, lat]} allowOverlap>
                <View>{pin}</View>
              </mapbox.MarkerView>
            ))}
          </mapbox.MapView>
        </View>
      )}
    </View>
  )
}
