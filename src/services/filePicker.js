import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export function createFilePickerService() {
  return {
    /**
     * Opens the system's file picker. Resolves to null when it is cancelled.
     * @returns {Promise<{ byteCount: number, readText: () => Promise<string>, release: () => void } | null>}
     *   `release` deletes the app's temporary copy of the file.
     */
    async pickFile() {
      // Android may report a .json file as application/octet-stream, so every type is selectable.
      const { canceled, assets } = await getDocumentAsync({
        type: '*/*',
        copyToCacheDirectory: true,
      });
      if (canceled) return null;
      const file = new File(assets[0].uri);
      return { byteCount: file.size, readText: () => file.text(), release: () => file.delete() };
    },
  };
}
