import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {setTimeout as waitMs} from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 60_000;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Start the real API on a temporary database. `env` adds server settings. */
export async function startTestServer(env = {}) {
  const port = await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const args = ['-m', 'dev.server', '--temporary-database', '--host', '127.0.0.1', '--port', String(port)];
  const serverProcess = spawn('scripts/python.sh', args, {stdio: 'inherit', env: {...process.env, ...env}});
  const exit = once(serverProcess, 'exit');

  async function stopServer() {
    serverProcess.kill();
    await exit;
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await fetch(`${apiUrl}/health`).catch(() => null))?.ok) {
    if (serverProcess.exitCode !== null || Date.now() > deadline) {
      await stopServer();
      throw new Error(`The test server did not start at ${apiUrl}`);
    }
    await waitMs(100);
  }
  return {apiUrl, stopServer};
}
