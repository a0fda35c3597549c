import { getDocumentAsync } from 'expo-document-picker';

/** expo-file-system cannot read in a browser, so this reads the picked DOM `File` instead. */
export function createBrowserFilePickerService() {
  return {
    async pickFile() {
      const { canceled, assets } = await getDocumentAsync({ base64: false });
      if (canceled) return null;
      const [{ file }] = assets;
      return { byteCount: file.size, readText: () => file.text(), release() {} };
    },
  };
}
