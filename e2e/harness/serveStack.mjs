// Keeps one test stack running until SIGINT or SIGTERM, for repeated Playwright runs.
import { once } from 'node:events';
import { startStack } from './stack.mjs';

const { serverUrl, logFile, stop } = await startStack();
console.log(`Process ${process.pid} logs to ${logFile}\nexport E2E_SERVER_URL=${serverUrl}`);

await Promise.race(['SIGINT', 'SIGTERM'].map((signal) => once(process, signal)));
await stop();
