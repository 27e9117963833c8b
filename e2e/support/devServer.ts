import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { Client } from 'pg';

const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql://postgres@127.0.0.1:5432/dueleaf_dev';
const POLL_INTERVAL_MS = 250;

export interface DevServer {
  url: string;
  databaseUrl: string;
  stop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function dropDatabase(databaseName: string): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  await client.end();
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the server's dev entry on a new database, which `stop` drops. */
export async function startDevServer(): Promise<DevServer> {
  const databaseName = `dueleaf_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const serverProcess = spawn('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev'], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: String(port),
      MEDIA_STORAGE_URL: 'memory://media',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');

  async function stop(): Promise<void> {
    serverProcess.kill();
    await exit;
    await dropDatabase(databaseName);
  }

  while (!(await isHealthy(url))) {
    if (serverProcess.exitCode !== null) {
      await stop();
      throw new Error(`dev server stopped during start-up: exitCode=${serverProcess.exitCode}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { url, databaseUrl, stop };
}
