// Usage: node scripts/runInServer.mjs COMMAND [ARGUMENT...]
// Runs COMMAND in server/, inside its virtual environment.
import { runInServer } from './serverEnvironment.mjs';

const [command, ...commandArguments] = process.argv.slice(2);
runInServer(command, commandArguments);
