import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

export function createFilePickerService() {
  return {
    /**
     * Opens the system's file picker. Resolves to null when it is cancelled.
     * @returns {Promise<{ byteCount: number, readText: () => Promise<string>, release: () => void } | null>}
     *   `release` deletes the app's temporary copy of the file, if there is one.
     */
    async pickFile() {
      // Expo Go on Android denies access to the picker's copy, but not to the content URI.
      const copyToCacheDirectory = Platform.OS !== 'android';
      // Android may report a .json file as application/octet-stream, so every type is selectable.
      const { canceled, assets } = await getDocumentAsync({
        type: '*/*',
        copyToCacheDirectory,
      });
      if (canceled) return null;
      const file = new File(assets[0].uri);
      return {
        byteCount: file.size,
        readText: () => file.text(),
        release() {
          if (copyToCacheDirectory) file.delete();
        },
      };
    },
  };
}
