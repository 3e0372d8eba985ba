import path from 'node:path';
import { runInServer } from './serverEnvironment.mjs';

const [dataDirectory, ...options] = process.argv.slice(2);
if (!dataDirectory) {
  console.error('Usage: npm run evaluate -- DIRECTORY');
  process.exit(2);
}

// npm runs scripts in the project root; INIT_CWD is the directory that it was called from.
const callerDirectory = process.env.INIT_CWD ?? process.cwd();
runInServer('python', [
  '-m',
  'benchmarks.evaluation',
  path.resolve(callerDirectory, dataDirectory),
  ...options,
]);
