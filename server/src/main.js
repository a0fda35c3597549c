// `npm run server`. docs/server.md lists the settings.
import { createApp } from './app.js';
import { readServerSettings } from './settings.js';

// The listeners stay registered, because Ctrl+C under npm delivers SIGINT twice.
function waitForStopSignal() {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runServer() {
  const { host, port, ...appSettings } = readServerSettings(process.env);
  const app = await createApp(appSettings);
  const stopSignal = waitForStopSignal();
  try {
    const listenTextResolver = () => `listening on port ${app.server.address().port}`;
    await app.listen({ host, port, listenTextResolver });
    app.log.info({ signal: await stopSignal }, 'server stopping');
  } finally {
    await app.close();
  }
  app.log.info({ peakMemoryKib: process.resourceUsage().maxRSS }, 'server stopped');
}

runServer().catch((error) => {
  console.error(`Server failed: ${error.message}`);
  process.exitCode = 1;
});
