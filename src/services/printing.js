import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { addPageRule, PAGE_MARGIN, PAGE_SIZE } from '@/domain/documents/documentHtml';
import { getExportFile } from './files';
import { rejectAfterTimeout } from './timeout';

const RENDER_TIMEOUT_MS = 60_000;
const IOS_CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

/** Only iOS has the `margins` option. Android scales text by the system font size by default. */
function getPrintOptions(html) {
  if (Platform.OS === 'android') return { ...PAGE_SIZE, html: addPageRule(html), textZoom: 100 };
  const margins = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };
  return { ...PAGE_SIZE, html, margins };
}

export function createPrintingService() {
  return {
    /** Opens the print dialog. A cancelled dialog resolves like a used one. */
    async printHtml(html) {
      try {
        await printAsync(getPrintOptions(html));
      } catch (error) {
        if (error.code !== IOS_CANCELLATION_CODE) throw error;
      }
    },

    /** @param {string} options.fileName A result of `createFileName`. */
    async sharePdf({ html, fileName }) {
      const rendering = printToFileAsync({ ...getPrintOptions(html), base64: true });
      const { uri, base64 } = await rejectAfterTimeout(rendering, RENDER_TIMEOUT_MS);
      const file = getExportFile(fileName);
      // Expo Go on Android denies access to `uri`, so `move` would throw there and `exists` is false.
      file.create({ overwrite: true });
      file.write(base64, { encoding: 'base64' });
      const renderedFile = new File(uri);
      if (renderedFile.exists) renderedFile.delete();
      await shareAsync(file.uri, { mimeType: 'application/pdf' });
    },

    /** @param {number} source A bundled WebP picture, as `require` returns it. */
    async readPictureDataUri(source) {
      // In an Android release build, `fromModule` marks an image as downloaded with a drawable's
      // name as its `localUri`, which `File` cannot open. An asset from `fromURI` is copied to the
      // cache. That copy cannot go stale, because a picture's name holds a hash of its drawing.
      const { localUri } = await Asset.fromURI(Asset.fromModule(source).uri).downloadAsync();
      return `data:image/webp;base64,${await new File(localUri).base64()}`;
    },
  };
}
