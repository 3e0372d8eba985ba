export { expect } from '@playwright/test';
export * from './app.mjs';
export * from './scenes.mjs';
export * from './server.mjs';
export * from './signIn.mjs';
