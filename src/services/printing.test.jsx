import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createPrintingService } from './printing';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn(), fromURI: jest.fn() } }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const HTML = '<style></style><p>Page</p>';
const printing = createPrintingService();

function createCacheFile(fileName, text) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  return file;
}

describe('the printing service', () => {
  it('sets the margins by option on iOS and by CSS on Android', async () => {
    await printing.printHtml(HTML);
    const [{ html, margins }] = printAsync.mock.lastCall;

    expect({ hasOption: Boolean(margins), hasCssRule: html.includes('@page') }).toEqual({
      hasOption: Platform.OS === 'ios',
      hasCssRule: Platform.OS === 'android',
    });
  });

  it('resolves when the print dialog is cancelled', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(printing.printHtml(HTML)).resolves.toBeUndefined();
  });

  it('rejects when the print job fails', async () => {
    const error = { code: 'ERR_PRINTING_JOB_FAILED' };
    printAsync.mockRejectedValueOnce(error);

    await expect(printing.printHtml(HTML)).rejects.toBe(error);
  });

  it('deletes the rendered PDF after copying it', async () => {
    const renderedFile = createCacheFile('1f3a.pdf', '%PDF');
    printToFileAsync.mockResolvedValueOnce({ uri: renderedFile.uri, base64: btoa('%PDF') });
    await printing.sharePdf({ html: HTML, fileName: 'Report-Ava.pdf' });

    expect(renderedFile.exists).toBe(false);
  });

  it('shares the PDF under the given name, without access to the rendered file', async () => {
    printToFileAsync.mockResolvedValueOnce({ uri: 'file:///Print/1f3a.pdf', base64: btoa('%PDF') });
    await printing.sharePdf({ html: HTML, fileName: 'Report-Sam.pdf' });
    const file = new File(shareAsync.mock.lastCall[0]);

    expect([file.name, await file.text()]).toEqual(['Report-Sam.pdf', '%PDF']);
  });

  it('reads a drawable resource from its copy in the cache', async () => {
    const localUri = createCacheFile('ExponentAsset-1f3a', 'RIFF').uri;
    Asset.fromModule.mockReturnValue({
      uri: 'assets_pictures_clock',
      localUri: 'assets_pictures_clock',
    });
    Asset.fromURI.mockReturnValue({ downloadAsync: async () => ({ localUri }) });

    expect(await printing.readPictureDataUri(1)).toBe('data:image/webp;base64,UklGRg==');
  });
});
