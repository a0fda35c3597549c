import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createFilePickerService } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('deletes its copy on iOS, and keeps the original that it reads on Android', async () => {
  const file = new File(Paths.cache, 'backup.json');
  file.create({ overwrite: true });
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: file.uri }] });

  (await createFilePickerService().pickFile()).release();

  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(Platform.OS === 'ios');
  expect(file.exists).toBe(Platform.OS === 'android');
});
