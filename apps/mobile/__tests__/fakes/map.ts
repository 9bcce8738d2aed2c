const fresh = () => ({ linked: true, calls: [] })

export const map = { ...fresh(), reset: () => Object.assign(map, fresh()) }

export const mapModules = {
  '@rnmapbox/maps': () => {
    map.calls.push('import')
    if (!map.linked) throw new Error('Native code not available')
    return {
      MapView: 'MapView',
      Camera: 'MapCamera',
      MarkerView: 'MapMarker',
      StyleURL: { Street: 'street', Dark: 'dark' },
      async setAccessToken() {
        await Promise.resolve()
        map.calls.push('token')
      },
      setTelemetryEnabled(enabled) {
        if (!map.calls.includes('token')) throw new Error('No access token')
        map.calls.push(enabled ? 'telemetry on' : 'telemetry off')
      },
    }
  },
}
