/// <reference types="node" />
import type { ExpoConfig } from 'expo/config'

const APP_ID = 'app.deliverypartner'
const AMBER = '#F7A737'
const ADAPTIVE_ICON = './assets/images/adaptive-icon.png'
const NOTIFICATION_ICON = './assets/images/notification-icon.png'
const BACKGROUND_LOCATION_TEXT =
  'While you are online or on a delivery, your location is shared even when the phone is locked, so that orders keep reaching you.'

/** True for `expo export` and for the bundling step of Gradle and Xcode. */
function bundlesPhoneRelease() {
  const command = process.argv.slice(2).join(' ')
  const platforms = command.match(/(?<= (--platform|-p)[ =])\w+/g) ?? ['all']
  return (
    process.env.NODE_ENV === 'production' &&
    command.startsWith('export') &&
    platforms.some((platform) => platform !== 'web')
  )
}

const config = {
  name: 'Delivery Partner',
  slug: 'delivery-partner',
  scheme: 'delivery-partner',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: AMBER,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    entitlements: {
      // Lets an offer through a Focus.
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
  },
  android: {
    package: APP_ID,
    // Stored orders hold customers' addresses and phone numbers.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: ADAPTIVE_ICON,
      monochromeImage: ADAPTIVE_ICON,
      backgroundColor: AMBER,
    },
    permissions: [
      'android.permission.CAMERA',
      'android.permission.POST_NOTIFICATIONS',
      // Fixes arrive as persisted jobs, which Android refuses without this.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    'expo-dev-client',
    'expo-asset',
    'expo-font',
    'expo-localization',
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: '#F0F2F5',
        dark: { backgroundColor: '#0F0F10' },
      },
    ],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
        locationWhenInUsePermission:
          'Your location is used to offer you nearby orders and to confirm pickups.',
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_TEXT,
        locationAlwaysPermission: BACKGROUND_LOCATION_TEXT,
        // Apple rejects a build that links the motion code without a text.
        motionUsagePermission:
          'Delivery Partner does not ask for or use your motion activity.',
      },
    ],
    [
      'expo-notifications',
      {
        icon: NOTIFICATION_ICON,
        color: AMBER,
        sounds: ['./assets/sounds/offer_ring.wav'],
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'The camera is used to photograph your documents and your vehicle.',
        photosPermission:
          'Only the pictures that you choose are used, to verify your documents.',
        microphonePermission: false,
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
  ],
} satisfies ExpoConfig

// Expo may load this file before it has set the mode and read `.env`, but it
// calls this function again afterwards.
export default function withSettings(): ExpoConfig {
  if (
    bundlesPhoneRelease() &&
    !/^\s*https:\/\/\S/i.test(process.env.EXPO_PUBLIC_API_URL ?? '')
  ) {
    throw new Error(
      'A release build for phones needs EXPO_PUBLIC_API_URL set to an https:// address.',
    )
  }
  // Sentry's plugin only adds upload steps, which fail without an account.
  if (!process.env.EXPO_PUBLIC_SENTRY_DSN) return config
  return { ...config, plugins: [...config.plugins, '@sentry/react-native'] }
}
