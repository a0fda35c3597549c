import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo, Share } from 'react-native';
import { createFilePickerService } from './filePicker';
import { createFileService } from './files';
import { createNetworkService } from './network';
import { createPrintingService } from './printing';
import { createSecureStorageService } from './secureStorage';
import { createSoundService } from './sound';
import { createSpeechService } from './speech';

/** The services that the phone itself provides. Each entry point adds billing, ads and feedback. */
export function createDeviceServices() {
  return {
    storage: AsyncStorage,
    secureStorage: createSecureStorageService(),
    network: createNetworkService(),
    speech: createSpeechService(),
    sound: createSoundService(),
    filePicker: createFilePickerService(),
    files: createFileService(),
    printing: createPrintingService(),
    shareText: (message) => Share.share({ message }),
    moveAccessibilityFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    getAppVersion: () => Constants.expoConfig.version,
    getCurrentDate: () => new Date(),
    getRandom: Math.random,
    createId: () => randomUUID(),
  };
}
