import { chromium } from 'playwright-core';
import which from 'which';
import { createStorageEntry } from '../../dev/simulation/storageEntries.js';
import { DEFAULT_SETTINGS, FONT_SCALES } from '../../src/domain/settings.js';
import { SETTINGS_RECORD } from '../../src/storage/records.js';
import { serveWebApp } from './webExport.js';

export const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, fontScale: FONT_SCALES.medium },
  small: { viewport: { width: 320, height: 568 }, fontScale: FONT_SCALES.extraLarge },
  tablet: { viewport: { width: 820, height: 1180 }, fontScale: FONT_SCALES.medium },
};

export function findChromium() {
  const executablePath = which.sync(process.env.CHROMIUM_PATH ?? 'chromium', { nothrow: true });
  if (executablePath) return executablePath;
  throw new Error('Chromium was not found: put chromium on PATH, or set CHROMIUM_PATH to it.');
}

// Runs in the page. Headless Chromium has no voices, which would hide every Speak button.
function addSpeechVoice() {
  window.speechSynthesis.getVoices = () => [{ name: 'Test', voiceURI: 'test', lang: 'en-US' }];
}

/** Starts Chromium on the web export. Each page that it opens is a device with its own storage. */
export async function startBrowserSession() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const server = await serveWebApp();

  /** @param {Array<[string, string]>} [storageEntries] */
  async function createPage({ viewport, fontScale, deviceScaleFactor = 2 }, storageEntries = []) {
    const entries = [
      ...storageEntries,
      createStorageEntry(SETTINGS_RECORD, { ...DEFAULT_SETTINGS, fontScale }),
    ];

    const page = await browser.newPage({
      baseURL: server.url,
      viewport,
      deviceScaleFactor,
      hasTouch: true,
      isMobile: true,
      reducedMotion: 'reduce',
    });
    await page.addInitScript(addSpeechVoice);
    // Playwright's `storageState` sometimes drops the last keys of a large data set.
    await page.goto('/metadata.json');
    await page.evaluate(
      (items) => items.forEach((item) => window.localStorage.setItem(...item)),
      entries,
    );
    return page;
  }

  async function openPage(device, storageEntries) {
    const page = await createPage(device, storageEntries);
    await page.goto('/');
    return page;
  }

  async function close() {
    await browser.close();
    server.close();
  }

  return { createPage, openPage, close };
}
