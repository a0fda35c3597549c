import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/**
 * Runs the server on a free loopback port, with `environment` as its only other settings.
 * `stop()` resolves to the exit code, and `logLines` is complete from then on.
 */
export async function startServerProcess(environment) {
  const child = spawn(process.execPath, ['server/src/main.js'], {
    env: { ...environment, HOST: '127.0.0.1', PORT: '0' },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  const logLines = [];

  const port = await new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        logLines.push(line);
        const match = /listening on port (\d+)/.exec(line);
        if (match) resolve(match[1]);
      });
    }
    exitCode.then((code) => reject(new Error(`server exited with ${code}: ${logLines.at(-1)}`)));
  });

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exitCode;
  }

  return { url: `http://127.0.0.1:${port}`, logLines, stop };
}
