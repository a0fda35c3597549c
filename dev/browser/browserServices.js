import { createBrowserFilePickerService } from './browserFilePicker';
import { createBrowserFileService } from './browserFiles';
import { createBrowserPrintingService } from './browserPrinting';
import { createBrowserSecureStorageService } from './browserSecureStorage';

/** Stand-ins for the device services that a browser lacks. */
export function createBrowserServices() {
  return {
    filePicker: createBrowserFilePickerService(),
    files: createBrowserFileService(),
    printing: createBrowserPrintingService(),
    secureStorage: createBrowserSecureStorageService(),
    // react-native-web has no sendAccessibilityEvent.
    moveAccessibilityFocus() {},
  };
}
