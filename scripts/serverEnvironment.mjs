import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

const BIN_DIRECTORY = path.join(SERVER_DIRECTORY, '.venv', 'bin');

/** Returns `process.env` with the server's virtual environment first on PATH, plus `variables`. */
export function getServerEnvironment(variables = {}) {
  if (!existsSync(BIN_DIRECTORY)) {
    console.error('server/.venv is missing. Install the packages: poetry -C server install');
    process.exit(1);
  }
  return {
    ...process.env,
    PATH: `${BIN_DIRECTORY}${path.delimiter}${process.env.PATH}`,
    PYTHONUNBUFFERED: '1',
    ...variables,
  };
}

/** Runs `command` in server/ and exits this process if it fails. */
export function runInServer(command, commandArguments, env = getServerEnvironment()) {
  const { error, status } = spawnSync(command, commandArguments, {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: 'inherit',
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

/**
 * Returns the server's long-running processes as commands for `concurrently`.
 *
 * @param {object} options
 * @param {number} options.apiPort
 * @param {string} options.stateDirectory Where Celery beat keeps its schedule file.
 * @param {object} options.env The result of `getServerEnvironment`.
 */
export function getServerCommands({ apiPort, stateDirectory, env }) {
  const scheduleFile = path.join(stateDirectory, 'celerybeat-schedule');
  const commands = {
    api: `uvicorn config.asgi:application --host 127.0.0.1 --port ${apiPort} --no-access-log --no-proxy-headers`,
    worker: 'celery --quiet -A config worker --concurrency 2 --without-mingle --without-gossip',
    beat: `celery --quiet -A config beat --schedule "${scheduleFile}"`,
    gateway: 'python manage.py run_gateway',
    mailbox: 'python manage.py run_mailbox',
  };
  // `exec` lets each process receive signals directly, without a shell in between.
  return Object.entries(commands).map(([name, command]) => ({
    name,
    command: `exec ${command}`,
    cwd: SERVER_DIRECTORY,
    env,
  }));
}
