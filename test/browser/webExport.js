import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import serveHandler from 'serve-handler';

/** Relative to dev/, the project root of the dev entry. */
const EXPORT_DIRECTORY = process.env.WEB_EXPORT_DIRECTORY ?? 'dist/web';

/** Makes a production web export of the dev entry. */
export function exportWebApp() {
  const expoArguments = ['export', '--platform', 'web', '--output-dir', EXPORT_DIRECTORY, 'dev'];
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', ...expoArguments], {
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
    },
    stdio: 'pipe',
    encoding: 'utf8',
  });
}

/** Serves a web export on a free loopback port. */
export async function serveWebApp(directory = path.join('dev', EXPORT_DIRECTORY)) {
  const server = createServer((request, response) =>
    serveHandler(request, response, { public: directory }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}/`, close: () => server.close() };
}
