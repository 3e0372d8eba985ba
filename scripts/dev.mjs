import { mkdirSync } from 'node:fs';
import path from 'node:path';
import concurrently from 'concurrently';
import {
  getServerCommands,
  getServerEnvironment,
  ROOT_DIRECTORY,
  runInServer,
  SERVER_DIRECTORY,
} from './serverEnvironment.mjs';

const env = getServerEnvironment({ DJANGO_SETTINGS_MODULE: 'dev.settings' });
const stateDirectory = path.join(SERVER_DIRECTORY, 'var');
mkdirSync(stateDirectory, { recursive: true });

runInServer('python', ['manage.py', 'prepare_development'], env);

const { result } = concurrently(
  [
    ...getServerCommands({ apiPort: 8000, stateDirectory, env }),
    { name: 'metro', command: 'exec react-native start --host 127.0.0.1 --no-interactive' },
    { name: 'preview', command: 'exec vite --clearScreen false' },
  ],
  {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['failure'],
    padPrefix: true,
    prefixColors: ['auto'],
  },
);

result.catch(() => {
  process.exitCode = 1;
});
