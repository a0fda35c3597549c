// Usage: npm run screenshots -- [--device phone|small|tablet]... [--skip-export] [tour name]...
import { parseArgs } from 'node:util';
import { DEVICES, startBrowserSession } from '../test/browser/browserSession.js';
import { runTour } from '../test/browser/runTour.js';
import { tours } from '../test/browser/tour/index.js';
import { exportWebApp } from '../test/browser/webExport.js';

const OUTPUT_DIRECTORY = 'output/screenshots';

const { values: options, positionals: tourNames } = parseArgs({
  allowPositionals: true,
  options: {
    device: { type: 'string', multiple: true, default: Object.keys(DEVICES) },
    'skip-export': { type: 'boolean' },
  },
});
const selectedTours = tours.filter(
  ({ name }) => tourNames.length === 0 || tourNames.includes(name),
);

async function captureDevice(session, deviceName) {
  const captureScreen = (page, screenName) =>
    page.screenshot({ path: `${OUTPUT_DIRECTORY}/${deviceName}/${screenName}.png` });
  for (const tour of selectedTours) {
    const problems = await runTour(session, tour, DEVICES[deviceName], captureScreen);
    problems.forEach((problem) => console.log(`${deviceName}: ${problem}`));
  }
}

if (!options['skip-export']) exportWebApp();
const session = await startBrowserSession();
try {
  await Promise.all(options.device.map((deviceName) => captureDevice(session, deviceName)));
  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}.`);
} finally {
  await session.close();
}
