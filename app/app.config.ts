import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import permissions from './src/locales/en/permissions.json';

const PAGE_COLOR = '#050816';
const APP_ID = 'com.payrollwallet.app';
/** Raise it for each upload to a store. */
const BUILD_NUMBER = 2;

// Expo applies the base URL to native asset paths too, so only a web export gets it.
const exportsWeb = process.argv.some((argument) => /^(--platform=)?web$/.test(argument));

const config: ExpoConfig = {
  name: 'Payroll Wallet',
  slug: 'payroll-wallet',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, buildNumber: String(BUILD_NUMBER) },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: PAGE_COLOR },
    blockedPermissions: [
      'android.permission.WRITE_CONTACTS',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.VIBRATE',
      'android.permission.READ_MEDIA_IMAGES',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: PAGE_COLOR },
  locales: { en: './src/locales/en/permissions.json', es: './src/locales/es/permissions.json' },
  experiments: exportsWeb ? { baseUrl: '/app' } : {},
  extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL },
  plugins: [
    '@react-native-community/datetimepicker',
    // Built with the iOS 27 SDK, an app without scenes stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-font',
    'expo-secure-store',
    'expo-status-bar',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: PAGE_COLOR }],
    ['expo-contacts', { contactsPermission: permissions.ios.NSContactsUsageDescription }],
    ['expo-local-authentication', { faceIDPermission: permissions.ios.NSFaceIDUsageDescription }],
  ],
};

export default config;
