const {
  withAndroidManifest,
  withAppDelegate,
  withEntitlementsPlist,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');
const path = require('node:path');

const { ios: permissionTexts } = require('./assets/locales/en.json');
const { version } = require('./package.json');

const APPLICATION_ID = 'com.dueleaf.app';
const BRAND_COLOR = '#15803D';
const LANGUAGES = ['en', 'ar', 'he'];

/** Paths are absolute because the dev project extends this file from another directory. */
function resolveAsset(name) {
  return path.join(__dirname, 'assets', name);
}

/** Android caps AsyncStorage at 6 MB by default, and a full store cannot take a new entry. */
function withLargerAsyncStorage(config) {
  const key = 'AsyncStorage_db_size_in_MB';
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((property) => property.key !== key),
      { type: 'property', key, value: '50' },
    ];
    return gradleConfig;
  });
}

/** Android reports an app as installed only if the manifest asks for it. */
function withWhatsAppQuery(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const query = {
      intent: [
        {
          action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
          data: [{ $: { 'android:scheme': 'whatsapp' } }],
        },
      ],
    };
    manifest.queries = [...(manifest.queries ?? []), query];
    return manifestConfig;
  });
}

/** Expo adds this entitlement unasked, and signing fails if the App ID lacks the capability. */
function withOptionalAppleSignIn(config) {
  if (process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true') {
    return withPlugins(config, ['expo-apple-authentication']);
  }
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['com.apple.developer.applesignin'];
    return entitlementsConfig;
  });
}

const EXCLUDE_DOCUMENTS_FROM_BACKUP = `
    var documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentDirectory.setResourceValues(resourceValues)
`;

/** Keeps the replica and the unsent files out of iCloud, as AsyncStorage does for its own data. */
function withoutDocumentBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    const { modResults } = modConfig;
    modResults.contents = modResults.contents
      .replace(EXCLUDE_DOCUMENTS_FROM_BACKUP, '')
      .replace(/didFinishLaunchingWithOptions[^{]*\{/, `$&${EXCLUDE_DOCUMENTS_FROM_BACKUP}`);
    return modConfig;
  });
}

// In a debug build, the development launcher starts React Native.
const START_WITHOUT_SCENE = `
#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }
#endif`;

/**
 * Expo starts React Native when a scene connects, and iOS connects none when it launches the app
 * for the background task. After any other launch, the delayed call finds the host running.
 */
function withBackgroundLaunch(config) {
  return withAppDelegate(config, (modConfig) => {
    const { modResults } = modConfig;
    modResults.contents = modResults.contents
      .replace(START_WITHOUT_SCENE, '')
      .replace('reactNativeFactory = factory', `$&${START_WITHOUT_SCENE}`);
    return modConfig;
  });
}

/** On iOS, Google's sheet returns to the app through the reversed client id. */
function withOptionalGoogleSignIn(config) {
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!iosClientId) return config;
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return withPlugins(config, [['@react-native-google-signin/google-signin', { iosUrlScheme }]]);
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Dueleaf',
  slug: 'dueleaf',
  scheme: 'dueleaf',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  primaryColor: BRAND_COLOR,
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, require(`./assets/locales/${language}.json`)]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, LSApplicationQueriesSchemes: ['whatsapp'] },
  },
  android: {
    package: APPLICATION_ID,
    // Only a push token needs Firebase. Local notifications work without it.
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // A restored backup would bring back an old outbox and a ledger without its session.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      monochromeImage: resolveAsset('adaptive-icon-monochrome.png'),
      backgroundColor: BRAND_COLOR,
    },
    // Libraries declare these. The camera needs WRITE_EXTERNAL_STORAGE before Android 10.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_CONTACTS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
  },
  plugins: [
    withBackgroundLaunch,
    withLargerAsyncStorage,
    withOptionalAppleSignIn,
    withOptionalGoogleSignIn,
    withoutDocumentBackup,
    withWhatsAppQuery,
    '@react-native-community/datetimepicker',
    [
      'expo-audio',
      {
        microphonePermission: permissionTexts.NSMicrophoneUsageDescription,
        enableBackgroundPlayback: false,
        enableBackgroundRecording: false,
      },
    ],
    'expo-background-task',
    // Without a scene manifest, an app that is built with Xcode 27 crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-contacts', { contactsPermission: permissionTexts.NSContactsUsageDescription }],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: permissionTexts.NSMicrophoneUsageDescription,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: permissionTexts.NSFaceIDUsageDescription }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: BRAND_COLOR }],
    [
      'expo-secure-store',
      { configureAndroidBackup: false, faceIDPermission: permissionTexts.NSFaceIDUsageDescription },
    ],
    [
      'expo-splash-screen',
      {
        image: resolveAsset('splash-icon.png'),
        imageWidth: 120,
        backgroundColor: '#F5F7FB',
        dark: { backgroundColor: '#0B1120' },
      },
    ],
  ],
};
