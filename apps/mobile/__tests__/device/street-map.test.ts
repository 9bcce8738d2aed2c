import { phone } from '../fakes/phone'

async function showMap(token) {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = token
  phone.killApp()
  const { createElement } = require('react')
  const { Text } = require('react-native')
  const { act, render } = require('@testing-library/react-native/pure')
  const view = render(
    createElement(require('@/device/street-map').StreetMap, {
      pickup: { lat: 13, lng: 77.5 },
      drop: { lat: 12.9, lng: 77.6 },
      dark: true,
      fallback: createElement(Text, null, 'Two pins'),
    }),
  )
  const all = (type) => view.UNSAFE_queryAllByType(type)
  expect(all('MapView')).toHaveLength(0)
  await act(async () => {})
  expect(view.getByText('Two pins')).toBeTruthy()
  return { act, all }
}

it('touches nothing in Mapbox without a token', async () => {
  const { all } = await showMap('')
  expect(phone.map.calls).toEqual([])
  expect(all('MapView')).toHaveLength(0)
})

it('keeps the fallback when the native code is missing', async () => {
  phone.map.linked = false
  const { all } = await showMap('pk.test')
  expect(all('MapView')).toHaveLength(0)
})

it('starts in the safe order and fits both pins, longitude first', async () => {
  const { all } = await showMap('pk.test')
  expect(phone.map.calls).toEqual(['import', 'token', 'telemetry off'])
  expect(all('MapView')[0].props.styleURL).toBe('dark')
  expect(all('MapCamera')[0].props.bounds).toEqual({
    ne: [77.6, 13],
    sw: [77.5, 12.9],
  })
  expect(all('MapMarker').map(({ props }) => props.coordinate)).toEqual([
    [77.5, 13],
    [77.6, 12.9],
  ])
})

it('shows the map once loaded, and gives it up when tiles fail', async () => {
  const { act, all } = await showMap('pk.test')
  const [map] = all('MapView')
  expect(map.parent.props.style).toContainEqual({ opacity: 0 })
  act(map.props.onDidFinishLoadingMap)
  expect(map.parent.props.style).toContainEqual({ opacity: 1 })
  act(map.props.onMapLoadingError)
  expect(all('MapView')).toHaveLength(0)
})
