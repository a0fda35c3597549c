import { Asset } from 'expo-asset';
import { addPageRule } from '@/domain/documents/documentHtml';

const FRAME_ID = 'print-frame';

/** The frame stays until the next call, because `print` may return while its dialog is open. */
async function printHtml(html) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.hidden = true;
  frame.srcdoc = addPageRule(html);
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.print();
}

async function readPictureDataUri(source) {
  const response = await fetch(Asset.fromModule(source).uri);
  const blob = await response.blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A browser saves a PDF through its print dialog, so sharing opens that too. */
export function createBrowserPrintingService() {
  return { printHtml, sharePdf: ({ html }) => printHtml(html), readPictureDataUri };
}
