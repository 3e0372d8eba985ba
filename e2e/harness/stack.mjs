import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import concurrently from 'concurrently';
import { listDemoAccounts } from '../../dev/mailbox.mjs';
import {
  getServerCommands,
  getServerEnvironment,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from '../../scripts/serverEnvironment.mjs';

const START_TIMEOUT_MS = 120_000;
const POLLING_INTERVAL_MS = 250;
const DEFAULT_SIMULATOR_PACE = '0.2';

async function findFreePorts(portCount) {
  const servers = Array.from({ length: portCount }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///leadline');
  url.pathname = `/${databaseName}`;
  return url.href;
}

function runManagementCommand(name, env) {
  return promisify(execFile)('python', ['manage.py', name], { cwd: SERVER_DIRECTORY, env });
}

async function waitUntilReady(serverUrl, commands, logFile) {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline && !commands.find(({ name }) => name === 'api').exited) {
    try {
      return await listDemoAccounts(serverUrl);
    } catch {
      await sleep(POLLING_INTERVAL_MS);
    }
  }
  throw new Error(`The API at ${serverUrl} did not start. See ${logFile}.`);
}

/**
 * Starts the whole server with its own database, Redis prefix, ports and file storage, so that it
 * can run beside `npm run dev` and other test runs.
 *
 * @returns {Promise<{ serverUrl: string, logFile: string, stop: () => Promise<void> }>}
 */
export async function startStack() {
  const stackName = `leadline_e2e_${randomBytes(4).toString('hex')}`;
  const stateDirectory = mkdtempSync(path.join(tmpdir(), `${stackName}-`));
  const logFile = path.join(ROOT_DIRECTORY, 'test-results', `${stackName}.log`);
  const [apiPort, smtpPort] = await findFreePorts(2);
  const serverUrl = `http://127.0.0.1:${apiPort}`;
  const env = getServerEnvironment({
    DATABASE_URL: getDatabaseUrl(stackName),
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    EMAIL_URL: `smtp://127.0.0.1:${smtpPort}`,
    FILE_STORAGE_DIRECTORY: stateDirectory,
    PUBLIC_URL: serverUrl,
    REDIS_KEY_PREFIX: stackName,
    SIMULATOR_PACE: process.env.SIMULATOR_PACE ?? DEFAULT_SIMULATOR_PACE,
  });
  let runner;

  async function stop() {
    runner?.commands.forEach((command) => command.kill('SIGTERM'));
    // The result rejects because the processes were killed.
    await runner?.result.catch(() => {});
    rmSync(stateDirectory, { force: true, recursive: true });
    await runManagementCommand('delete_stack_data', env);
  }

  try {
    await runManagementCommand('prepare_development', env);
    mkdirSync(path.dirname(logFile), { recursive: true });
    runner = concurrently(getServerCommands({ apiPort, stateDirectory, env }), {
      outputStream: createWriteStream(logFile),
    });
    runner.result.catch(() => {});
    await waitUntilReady(serverUrl, runner.commands, logFile);
  } catch (error) {
    await stop().catch(console.error);
    throw error;
  }
  return { serverUrl, logFile, stop };
}
