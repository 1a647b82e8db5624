const { version } = require('./package.json');

// Development builds need the network to reach Metro. No other build can use it at all.
const isDevelopment = process.env.APP_VARIANT === 'development';

const NETWORK_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE', 'SYSTEM_ALERT_WINDOW'];
const UNUSED_PERMISSIONS = [
  'RECORD_AUDIO',
  'ACCESS_MEDIA_LOCATION',
  'READ_MEDIA_VISUAL_USER_SELECTED',
];
const APP_ID = 'app.qrcodepdftool';
const BRAND_BLUE = '#006EE6';
const CAMERA_REASON = 'The camera scans codes and documents. Nothing leaves this device.';
const PHOTOS_REASON = 'Photos you choose are scanned or placed in your designs and PDFs.';

module.exports = {
  name: 'QR Code PDF Tool',
  slug: 'qr-code-pdf-tool',
  scheme: 'qrcodepdftool',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  updates: { enabled: false },
  ios: { bundleIdentifier: APP_ID, supportsTablet: false },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/mark.png',
      monochromeImage: './assets/images/mark.png',
      backgroundColor: BRAND_BLUE,
    },
    blockedPermissions: [...UNUSED_PERMISSIONS, ...(isDevelopment ? [] : NETWORK_PERMISSIONS)].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-dev-client',
    'react-native-quick-crypto',
    [
      'expo-splash-screen',
      { image: './assets/images/mark.png', imageWidth: 240, backgroundColor: BRAND_BLUE },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_REASON,
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_REASON,
        savePhotosPermission: 'Exports you choose to save are added to your photos.',
        granularPermissions: [],
      },
    ],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    './plugins/withoutCloudBackup',
  ],
};
