import withStorageLimit from './plugins/withStorageLimit.cjs';
import { colors } from './src/theme/colors.js';

const APPLICATION_ID = 'com.fourleafmath.app';

export default {
  name: 'Fourleaf Math',
  slug: 'fourleaf-math',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive_icon.png',
      backgroundColor: colors.background,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.gms.permission.AD_ID',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: colors.background },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // The plugin's Android backup rules include shared preferences only, which would leave
    // AsyncStorage's database, and so all progress, out of device backups.
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [withStorageLimit, { megabytes: 256 }],
  ],
};
