// The Expo config of both entries.
const { join, relative } = require('node:path');
const { version } = require('./package.json');

const APP_ID = 'app.waslet.rider';
const BRAND_COLOUR = '#0A72BB';

const LOCATION_REASONS = {
  en: 'Waslet uses your location to show the stops near you and to guide you on a journey.',
  mt: 'Waslet tuża l-pożizzjoni tiegħek biex turik il-waqfiet fil-qrib u tiggwidak fil-vjaġġ.',
};

// Expo's template and libraries request these by default. The app uses none of them.
const UNUSED_ANDROID_PERMISSIONS = ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'];

module.exports = function createExpoConfig({ projectRoot }) {
  const getImagePath = (name) => `./${relative(projectRoot, join(__dirname, 'assets/identity', `${name}.png`))}`;

  return {
    name: 'Waslet',
    slug: 'waslet',
    scheme: 'waslet',
    version,
    icon: getImagePath('icon'),
    primaryColor: BRAND_COLOUR,
    userInterfaceStyle: 'automatic',
    orientation: 'default',
    locales: {
      en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_REASONS.en } },
      mt: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_REASONS.mt } },
    },
    ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
    android: {
      package: APP_ID,
      // A backup would copy the session and the tickets to another phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getImagePath('adaptiveIcon'),
        monochromeImage: getImagePath('adaptiveIcon'),
        backgroundColor: BRAND_COLOUR,
      },
      // Without it, expo-notifications sets inexact alarms from Android 12, so a reminder can arrive after the bus.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    web: { bundler: 'metro', output: 'single', favicon: getImagePath('logo'), themeColor: BRAND_COLOUR },
    plugins: [
      '@maplibre/maplibre-react-native',
      '@react-native-community/datetimepicker',
      ['expo-localization', { supportedLocales: Object.keys(LOCATION_REASONS) }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_REASONS.en,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-notifications', { icon: getImagePath('notificationIcon'), color: BRAND_COLOUR }],
      [
        'expo-splash-screen',
        {
          image: getImagePath('logo'),
          imageWidth: 140,
          backgroundColor: '#F4F5F7',
          dark: { image: getImagePath('logo'), backgroundColor: '#121212' },
        },
      ],
    ],
  };
};
