const { version } = require('./package.json');

const APP_ID = 'se.spadtag.app';

// The `header` colours of theme/colors.js, so that the splash screen runs into the first screen.
const HEADER_COLORS = { light: '#4A2B1A', dark: '#3A2315' };

const IOS_PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Spadtag uses the camera to photograph the wall of your soil pit.',
    NSPhotoLibraryUsageDescription: 'Spadtag lets you choose a photo of your soil pit.',
    NSLocationWhenInUseUsageDescription:
      'Spadtag saves where you dig, so that you can find the spot again.',
    // Never requested. expo-location links CoreMotion, and the App Store then requires a text.
    NSMotionUsageDescription: 'Motion data can help the phone find your position in the field.',
  },
  sv: {
    NSCameraUsageDescription: 'Spadtag använder kameran för att fotografera gropväggen.',
    NSPhotoLibraryUsageDescription: 'Spadtag låter dig välja ett foto av din grop.',
    NSLocationWhenInUseUsageDescription:
      'Spadtag sparar var du gräver, så att du hittar tillbaka till provplatsen.',
    NSMotionUsageDescription: 'Rörelsedata kan hjälpa telefonen att hitta din position på skiftet.',
  },
};

const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosMapsKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

module.exports = {
  name: 'Spadtag',
  slug: 'spadtag',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: HEADER_COLORS.light,
  icon: './assets/icons/icon.png',
  // Nested under `ios`, because top-level keys would also become Android resources.
  locales: { en: { ios: IOS_PERMISSION_TEXTS.en }, sv: { ios: IOS_PERMISSION_TEXTS.sv } },
  extra: { hasGoogleMapsKey: { android: Boolean(androidMapsKey), ios: Boolean(iosMapsKey) } },

  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...IOS_PERMISSION_TEXTS.en,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Spadtag export',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['public.json'],
        },
      ],
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },

  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    // Predictive back would bypass the steps and dialogs that handle Back in JavaScript.
    predictiveBackGestureEnabled: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/monochrome-icon.png',
      backgroundColor: HEADER_COLORS.light,
    },
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        // Mail apps and file providers often label JSON as octet-stream.
        data: ['application/json', 'application/octet-stream'].map((mimeType) => ({
          scheme: 'content',
          mimeType,
        })),
      },
    ],
  },

  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-icon.png',
        imageWidth: 160,
        backgroundColor: HEADER_COLORS.light,
        dark: { image: './assets/icons/splash-icon.png', backgroundColor: HEADER_COLORS.dark },
      },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false },
    ],
    ['expo-localization', { supportedLocales: ['en', 'sv'] }],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: androidMapsKey, iosGoogleMapsApiKey: iosMapsKey },
    ],
  ],
};
